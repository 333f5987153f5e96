import {useFormikContext} from 'formik';

import FormEmailField from '../../../components/form/FormEmailField';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import Section from '../../../components/layout/Section';

export default function AttendeeFields({hasEmailFields, hasTicket}) {
  const {attendees} = useFormikContext().values;
  const isGroup = attendees.length > 1;
  const isGuestSeat = index => hasTicket || index > 0;

  return (
    <Section title={isGroup ? 'Attendees' : 'Attendee'}>
      {attendees.map((attendee, index) => (
        <Card key={index}>
          <FormTextField
            name={`attendees.${index}.name`}
            nextName={hasEmailFields ? `attendees.${index}.email` : undefined}
            label={isGroup ? `Name for seat ${index + 1}` : 'Name on ticket'}
            autoCapitalize="words"
            autoComplete={isGuestSeat(index) ? 'off' : 'name'}
          />
          {hasEmailFields && (
            <FormEmailField
              name={`attendees.${index}.email`}
              nextName={attendees[index + 1] && `attendees.${index + 1}.name`}
              label={isGroup ? `Email for seat ${index + 1}` : 'Email'}
              autoComplete={isGuestSeat(index) ? 'off' : 'email'}
              hint={isGuestSeat(index) ? 'Optional. We’ll email them their own ticket.' : undefined}
            />
          )}
        </Card>
      ))}
    </Section>
  );
}
