import CheckboxRow from '../inputs/CheckboxRow';
import Field from '../inputs/Field';
import {useFormField} from './useFormField';

export default function FormCheckbox({name, ...rowProps}) {
  const {value, error, onChange} = useFormField(name);

  return (
    <Field error={error}>
      <CheckboxRow value={Boolean(value)} onChange={onChange} {...rowProps} />
    </Field>
  );
}
