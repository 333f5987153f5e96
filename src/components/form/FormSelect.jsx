import SelectField from '../inputs/SelectField';
import {useFormField} from './useFormField';

export default function FormSelect({name, ...fieldProps}) {
  const {value, error, onChange} = useFormField(name);

  return <SelectField value={value} error={error} onChange={onChange} {...fieldProps} />;
}
