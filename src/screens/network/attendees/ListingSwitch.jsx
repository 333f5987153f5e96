import {useDispatch} from 'react-redux';

import SwitchRow from '../../../components/inputs/SwitchRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {api, useUpdateAttendeeListingMutation} from '../../../services/api';

export default function ListingSwitch({eventId, isListed}) {
  const dispatch = useDispatch();
  const [updateListing] = useUpdateAttendeeListingMutation();
  const [changeListing, isChanging] = useAsyncAction(async value => {
    const listing = await updateListing({
      eventId,
      attendeeListingUpdate: {isListed: value},
    }).unwrap();
    dispatch(api.util.updateQueryData('getAttendeeListing', {eventId}, () => listing));
  });

  return (
    <RowGroup>
      <SwitchRow
        title="Show me on this list"
        subtitle="Other attendees can see your profile and connect."
        value={isListed}
        disabled={isChanging}
        onChange={changeListing}
      />
    </RowGroup>
  );
}
