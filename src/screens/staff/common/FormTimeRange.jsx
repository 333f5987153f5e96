import {useFormikContext} from 'formik';

import FormDateTimeField from '../../../components/form/FormDateTimeField';
import {HOUR_MS} from '../../../utils/dates';
import {addMilliseconds} from './times';

/** The fields `startsAt` and `endsAt`. A new start moves the end, so the duration stays the same. */
export default function FormTimeRange({timeZone}) {
  const {values, setValues} = useFormikContext();

  function changeStart(startsAt) {
    const durationMs = Date.parse(values.endsAt) - Date.parse(values.startsAt);
    const endsAt = addMilliseconds(startsAt, durationMs > 0 ? durationMs : HOUR_MS);
    setValues({...values, startsAt, endsAt});
  }

  return (
    <>
      <FormDateTimeField
        name="startsAt"
        label="Starts"
        timeZone={timeZone}
        onChange={changeStart}
      />
      <FormDateTimeField name="endsAt" label="Ends" timeZone={timeZone} minimum={values.startsAt} />
    </>
  );
}
