import SwitchRow from '../inputs/SwitchRow';
import {useFormField} from './useFormField';

export default function FormSwitch({name, ...rowProps}) {
  const {value, onChange} = useFormField(name);

  return <SwitchRow value={Boolean(value)} onChange={onChange} {...rowProps} />;
}
