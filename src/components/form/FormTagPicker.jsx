import TagPicker from '../inputs/TagPicker';
import {useFormField} from './useFormField';

export default function FormTagPicker({name, ...pickerProps}) {
  const {value, error, onChange} = useFormField(name);

  return <TagPicker value={value ?? []} error={error} onChange={onChange} {...pickerProps} />;
}
