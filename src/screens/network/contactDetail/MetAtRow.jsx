import {useState} from 'react';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import IconCircle from '../../../components/graphics/IconCircle';
import OptionList from '../../../components/inputs/OptionList';
import Card from '../../../components/layout/Card';
import ListRow from '../../../components/lists/ListRow';
import BottomSheet from '../../../components/sheets/BottomSheet';
import {useListAttendedEventsQuery} from '../../../services/api';
import {formatDate} from '../../../utils/dates';
import EventThumbnail from '../EventThumbnail';

const NO_EVENT_OPTION = {value: null, label: 'Somewhere else'};

const formatEventDate = event => formatDate(event.startsAt, event.timezone);

export default function MetAtRow({event, addedAt, onChange}) {
  const [isChoosing, setIsChoosing] = useState(false);
  const {data: attendedEvents = []} = useListAttendedEventsQuery();
  // The ticket for the current `event` may have been transferred or cancelled since.
  const isUnlisted = event && !attendedEvents.some(({id}) => id === event.id);
  const events = isUnlisted ? [event, ...attendedEvents] : attendedEvents;
  const options = events.map(option => ({
    value: option.id,
    label: option.title,
    description: formatEventDate(option),
  }));

  function selectEvent(eventId) {
    setIsChoosing(false);
    onChange(events.find(({id}) => id === eventId) ?? null);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={event ? <EventThumbnail event={event} /> : <IconCircle icon={MapPinIcon} />}
        title={event ? `Met at ${event.title}` : 'Where did you meet?'}
        subtitle={event ? formatEventDate(event) : `Added ${formatDate(addedAt)}`}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title="Where you met"
        isScrollable={false}
        onClose={() => setIsChoosing(false)}>
        <OptionList
          options={[...options, NO_EVENT_OPTION]}
          value={event?.id ?? null}
          onSelect={selectEvent}
        />
      </BottomSheet>
    </Card>
  );
}
