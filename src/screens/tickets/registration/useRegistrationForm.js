import {useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {array, object} from 'yup';

import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useCreateRegistrationMutation} from '../../../services/api';
import {createSubmitHandler} from '../../../utils/forms';
import {holderEmailSchema, holderNameSchema} from '../holderSchemas';
import {getMaxQuantity, isAvailable, selectTicketType} from './ticketTypes';

const EMPTY_ATTENDEE = {name: '', email: ''};
const registrationSchema = object({
  attendees: array(object({name: holderNameSchema, email: holderEmailSchema})),
});

/** The selected ticket type, and a Formik form with one entry of `attendees` for each seat. */
export function useRegistrationForm({ticketTypes, initialTicketTypeId, hasTicket, onCreated}) {
  const user = useCurrentUser();
  const [createRegistration] = useCreateRegistrationMutation();
  const [ticketTypeId, setTicketTypeId] = useState(
    () => selectTicketType(ticketTypes, initialTicketTypeId)?.id,
  );
  const ticketType = selectTicketType(ticketTypes, ticketTypeId);

  async function submitRegistration(values, {resetForm}) {
    const attendees = values.attendees.map(({name, email}) => ({
      name,
      email: (ticketType.priceCents > 0 && email.trim()) || null,
    }));
    const registration = await createRegistration({
      registrationRequest: {
        ticketTypeId: ticketType.id,
        quantity: attendees.length,
        attendees,
        isListed: values.isListed,
      },
    }).unwrap();
    resetForm({values});
    onCreated(registration);
  }

  const formik = useFormik({
    initialValues: {
      attendees: [hasTicket ? EMPTY_ATTENDEE : {name: user.name, email: user.email}],
      isListed: false,
    },
    validationSchema: registrationSchema,
    onSubmit: createSubmitHandler(submitRegistration),
  });

  // A renewal or a freed seat makes the last refusal obsolete.
  const {setStatus} = formik;
  const canRegister = Boolean(ticketType) && isAvailable(ticketType);
  useEffect(() => {
    if (canRegister) {
      setStatus(undefined);
    }
  }, [canRegister, setStatus]);

  function changeQuantity(quantity) {
    const {attendees} = formik.values;
    setStatus(undefined);
    formik.setFieldValue(
      'attendees',
      Array.from({length: quantity}, (_, index) => attendees[index] ?? EMPTY_ATTENDEE),
    );
  }

  function changeTicketType(nextTicketType) {
    setTicketTypeId(nextTicketType.id);
    setStatus(undefined);
    if (isAvailable(nextTicketType)) {
      changeQuantity(Math.min(formik.values.attendees.length, getMaxQuantity(nextTicketType)));
    }
  }

  return {
    formik,
    ticketType,
    onTicketTypeChange: changeTicketType,
    onQuantityChange: changeQuantity,
  };
}
