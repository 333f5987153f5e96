import FormSelect from '../../../components/form/FormSelect';
import {formatDues} from '../../../utils/membership';

export default function TierSelect({tiers, ...selectProps}) {
  const options = tiers.map(tier => ({
    value: tier.id,
    label: tier.name,
    description: formatDues(tier),
  }));

  return <FormSelect name="tierId" label="Tier" options={options} {...selectProps} />;
}
