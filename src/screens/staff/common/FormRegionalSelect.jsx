import FormSelect from '../../../components/form/FormSelect';
import {useFormField} from '../../../components/form/useFormField';
import {useGetRegionalOptionsQuery} from '../../../services/api';

/** A FormSelect over the server's list `optionsName`, which is 'timeZones' or 'currencies'. */
export default function FormRegionalSelect({name, optionsName, ...selectProps}) {
  const {value} = useFormField(name);
  const options = useGetRegionalOptionsQuery().data?.[optionsName] ?? [];
  const isValueListed = options.some(option => option.value === value);

  return (
    <FormSelect
      name={name}
      options={isValueListed ? options : [{value, label: value}, ...options]}
      {...selectProps}
    />
  );
}
