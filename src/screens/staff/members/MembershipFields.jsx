import {useFormikContext} from 'formik';

import FormCheckbox from '../../../components/form/FormCheckbox';
import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import TierSelect from './TierSelect';

export default function MembershipFields({tiers}) {
  const {initialValues, values} = useFormikContext();

  return (
    <Card>
      <TierSelect tiers={tiers} />
      <FormCheckbox name="isLifetime" title="Lifetime membership" subtitle="No expiry, no dues" />
      {!values.isLifetime && (
        <FormDateTimeField name="expiryDate" label="Valid through" mode="date" />
      )}
      <FormTextField
        name="memberNumber"
        label="Member number"
        hint={initialValues.memberNumber ? undefined : 'Leave it empty to use the next number.'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
  );
}
