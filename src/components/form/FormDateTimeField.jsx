import DateTimeField from '../inputs/DateTimeField';
import {useFormField} from './useFormField';

export default function FormDateTimeField({name, ...fieldProps}) {
  const {value, error, onChange} = useFormField(name);
  return <DateTimeField value={value} error={error} onChange={onChange} {...fieldProps} />;
}
