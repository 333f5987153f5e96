import {nanoid} from '@reduxjs/toolkit';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {object, string} from 'yup';

import Banner from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/toast';
import FormEmailField from '../../../components/form/FormEmailField';
import FormScreen from '../../../components/form/FormScreen';
import FormSelect from '../../../components/form/FormSelect';
import FormSwitch from '../../../components/form/FormSwitch';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import RowGroup from '../../../components/lists/RowGroup';
import {useGetStaffEventQuery, useIssueTicketMutation} from '../../../services/api';
import {emailSchema} from '../../../utils/accountSchemas';
import {getPhase} from '../../../utils/events';
import {createTextSchema} from '../../../utils/forms';
import {formatMoney, formatPrice} from '../../../utils/money';
import {formatNumber, joinWithDot} from '../../../utils/text';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';

const TITLE = 'Issue a ticket';

const issuanceSchema = object({
  name: createTextSchema(100).required('Enter their name.'),
  email: emailSchema.notRequired(),
  ticketTypeId: string().required('Choose a ticket type.'),
});

function createInitialValues(event, holderName) {
  return {
    name: holderName,
    email: '',
    ticketTypeId: event.ticketTypes.find(({sold, capacity}) => sold < capacity)?.id ?? '',
    isComplimentary: false,
    isCheckedIn: getPhase(event, Date.now()) === 'inProgress',
  };
}

function buildTicketTypeOption({id, name, priceCents, currency, capacity, sold}) {
  const availability = sold < capacity ? `${formatNumber(capacity - sold)} left` : 'Sold out';
  const description = joinWithDot(formatPrice(priceCents, currency), availability);
  return {value: id, label: name, description};
}

export default function IssueTicketScreen({navigation, route}) {
  const {eventId, holderName = ''} = route.params;
  const eventQuery = useGetStaffEventQuery({eventId}, FORM_QUERY_OPTIONS);
  const [issueTicket] = useIssueTicketMutation();
  const [issuanceId] = useState(() => nanoid());

  async function submitIssuance(values) {
    const ticketIssuance = {...values, email: values.email.trim() || null, issuanceId};
    const ticket = await issueTicket({ticketIssuance}).unwrap();
    showToast({message: `Ticket issued to ${ticket.holderName}`});
    navigation.goBack();
  }

  return (
    <FormBoundary title={TITLE} query={eventQuery}>
      {event => (
        <FormScreen
          overline={event.title}
          title={TITLE}
          submitLabel="Issue ticket"
          initialValues={createInitialValues(event, holderName)}
          validationSchema={issuanceSchema}
          onSubmit={submitIssuance}>
          <Card>
            <FormTextField name="name" label="Full name" autoCapitalize="words" nextName="email" />
            <FormEmailField
              label="Email (optional)"
              hint="We send the ticket here."
              autoComplete="off"
            />
            <FormSelect
              name="ticketTypeId"
              label="Ticket type"
              options={event.ticketTypes.map(buildTicketTypeOption)}
            />
          </Card>
          <AdmissionFields ticketTypes={event.ticketTypes} />
        </FormScreen>
      )}
    </FormBoundary>
  );
}

function AdmissionFields({ticketTypes}) {
  const {values} = useFormikContext();
  const ticketType = ticketTypes.find(({id}) => id === values.ticketTypeId);
  const hasPrice = ticketType?.priceCents > 0;

  return (
    <>
      <RowGroup>
        {hasPrice && (
          <FormSwitch name="isComplimentary" title="Complimentary" subtitle="They pay nothing" />
        )}
        <FormSwitch name="isCheckedIn" title="Check in now" subtitle="They’re at the door" />
      </RowGroup>
      {hasPrice && !values.isComplimentary && (
        <Banner
          title={`Collect ${formatMoney(ticketType.priceCents, ticketType.currency)}.`}
          message="It’s recorded as paid at the door."
        />
      )}
    </>
  );
}
