import {useNavigation} from '@react-navigation/native';

import {showToast} from '../../../components/feedback/toast';
import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormScreen from '../../../components/form/FormScreen';
import FormSwitch from '../../../components/form/FormSwitch';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import {
  useCreateTicketTypeMutation,
  useDeleteTicketTypeMutation,
  useGetStaffEventQuery,
  useUpdateTicketTypeMutation,
} from '../../../services/api';
import {formatNumber} from '../../../utils/text';
import DeleteButton from '../common/DeleteButton';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';
import FormRegionalSelect from '../common/FormRegionalSelect';
import {
  buildTicketTypeInput,
  createTicketTypeSchema,
  createTicketTypeValues,
} from './ticketTypeForm';

export default function TicketTypeFormScreen({route}) {
  const {eventId, ticketTypeId} = route.params;
  const eventQuery = useGetStaffEventQuery({eventId}, FORM_QUERY_OPTIONS);
  const title = ticketTypeId ? 'Edit ticket type' : 'New ticket type';

  return (
    <FormBoundary title={title} query={eventQuery}>
      {event => (
        <TicketTypeForm
          title={title}
          event={event}
          ticketType={event.ticketTypes.find(({id}) => id === ticketTypeId)}
        />
      )}
    </FormBoundary>
  );
}

function TicketTypeForm({title, event, ticketType}) {
  const navigation = useNavigation();
  const [createTicketType] = useCreateTicketTypeMutation();
  const [updateTicketType] = useUpdateTicketTypeMutation();
  const [deleteTicketType] = useDeleteTicketTypeMutation();
  const {id: ticketTypeId, sold: soldCount = 0} = ticketType ?? {};

  async function saveTicketType(values) {
    const sendRequest = ticketType ? updateTicketType : createTicketType;
    await sendRequest({
      eventId: event.id,
      ticketTypeId,
      ticketTypeInput: buildTicketTypeInput(values),
    }).unwrap();
    showToast({message: 'Ticket type saved'});
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      headerRight={
        ticketType &&
        soldCount === 0 && (
          <DeleteButton
            noun="ticket type"
            name={ticketType.name}
            message="Nobody can register for it afterward."
            onDelete={() => deleteTicketType({ticketTypeId}).unwrap()}
          />
        )
      }
      submitLabel="Save ticket type"
      initialValues={createTicketTypeValues(ticketType, event.defaultCurrency)}
      validationSchema={createTicketTypeSchema(soldCount)}
      onSubmit={saveTicketType}>
      <Card>
        <FormTextField
          name="name"
          label="Ticket name"
          placeholder="General admission"
          nextName="price"
        />
        <FormTextField
          name="price"
          label="Price"
          inputMode="decimal"
          hint={
            soldCount > 0
              ? 'A new price applies to new registrations only.'
              : 'Enter 0 for a free ticket.'
          }
          nextName="capacity"
        />
        <FormRegionalSelect name="currency" optionsName="currencies" label="Currency" />
        <FormTextField
          name="capacity"
          label="Number of seats"
          inputMode="numeric"
          formatText={text => text.replace(/\D/g, '')}
          hint={
            soldCount > 0
              ? `${formatNumber(soldCount)} sold or held. Added seats go to the waitlist first.`
              : undefined
          }
        />
      </Card>
      <RowGroup>
        <FormSwitch
          name="memberOnly"
          title="Members only"
          subtitle="The buyer needs a current membership"
        />
      </RowGroup>
      <Section title="Sale period">
        <Card>
          <FormDateTimeField
            name="salesStartAt"
            label="Sales start"
            placeholder="When the event is published"
            timeZone={event.timezone}
            isClearable
          />
          <FormDateTimeField
            name="salesEndAt"
            label="Sales end"
            placeholder="When the event ends"
            timeZone={event.timezone}
            isClearable
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
