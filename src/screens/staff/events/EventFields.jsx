import {useFormikContext} from 'formik';

import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormSwitch from '../../../components/form/FormSwitch';
import FormTagPicker from '../../../components/form/FormTagPicker';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import {useGetOrganizationQuery} from '../../../services/api';
import FormImageField from '../common/FormImageField';
import FormRegionalSelect from '../common/FormRegionalSelect';
import FormTimeRange from '../common/FormTimeRange';
import {applyTimeZone} from './eventForm';

/** `changeEffects` goes below the time and venue. */
export default function EventFields({changeEffects}) {
  const {values, setValues} = useFormikContext();
  const {data: organization} = useGetOrganizationQuery();

  // The coordinates belong to the previous address.
  function changeAddress(venueAddress) {
    setValues({...values, venueAddress, lat: null, lng: null});
  }

  return (
    <>
      <Card>
        <FormImageField name="coverImageId" noun="cover photo" shape="banner" />
        <FormTextField name="title" label="Title" autoCapitalize="words" nextName="description" />
        <FormTextField name="description" label="Description" multiline />
      </Card>
      <Section title="When and where">
        <Card>
          <FormTimeRange timeZone={values.timezone} />
          <FormRegionalSelect
            name="timezone"
            optionsName="timeZones"
            label="Time zone"
            hint="Every time of this event is in this time zone."
            onChange={timezone => setValues(applyTimeZone(values, timezone))}
          />
          <FormTextField
            name="venueName"
            label="Venue"
            autoCapitalize="words"
            nextName="venueAddress"
          />
          <FormTextField
            name="venueAddress"
            label="Address"
            autoCapitalize="words"
            autoComplete="street-address"
            onChangeText={changeAddress}
          />
          {changeEffects}
        </Card>
      </Section>
      <Section title="Tags">
        <Card>
          <FormTagPicker
            name="tags"
            suggestions={organization?.interestTags}
            canAddTags
            maxCount={50}
            hint="The event is recommended to people with these interests."
          />
        </Card>
      </Section>
      <Section title="Registration">
        <RowGroup>
          <FormSwitch
            name="allowsInvoice"
            title="Allow payment by invoice"
            subtitle={
              organization?.acceptsInvoices
                ? 'Seats are held until the due date'
                : 'Needs payment instructions, which you add under Organization'
            }
          />
        </RowGroup>
        <Card>
          <FormDateTimeField
            name="changeDeadline"
            label="Transfers until"
            placeholder="The event starts"
            hint="Also applies to name changes and cancelling a free ticket."
            timeZone={values.timezone}
            isClearable
          />
          <FormDateTimeField
            name="refundDeadline"
            label="Refunds until"
            placeholder="Only staff can refund"
            hint="Until then, buyers can cancel and get their money back."
            timeZone={values.timezone}
            isClearable
          />
        </Card>
      </Section>
    </>
  );
}
