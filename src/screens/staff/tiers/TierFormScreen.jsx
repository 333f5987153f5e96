import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';

import QueryBoundary from '../../../components/feedback/QueryBoundary';
import {showToast} from '../../../components/feedback/toast';
import FormCheckbox from '../../../components/form/FormCheckbox';
import FormScreen from '../../../components/form/FormScreen';
import FormSelect from '../../../components/form/FormSelect';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import {
  useCreateTierMutation,
  useDeleteTierMutation,
  useGetOrganizationQuery,
  useListStaffTiersQuery,
  useUpdateTierMutation,
} from '../../../services/api';
import DeleteButton from '../common/DeleteButton';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';
import FormSkeleton from '../common/FormSkeleton';
import BenefitFields from './BenefitFields';
import {buildTierInput, createTierValues, tierSchema} from './tierForm';

export default function TierFormScreen({route}) {
  const tierId = route.params?.tierId;
  const tiersQuery = useListStaffTiersQuery(undefined, FORM_QUERY_OPTIONS);
  const title = tierId ? 'Edit tier' : 'New tier';

  return (
    <FormBoundary title={title} query={tiersQuery}>
      {({items}) => <TierForm title={title} tier={items.find(({id}) => id === tierId)} />}
    </FormBoundary>
  );
}

function TierForm({title, tier}) {
  const navigation = useNavigation();
  const organizationQuery = useGetOrganizationQuery();
  const [createTier] = useCreateTierMutation();
  const [updateTier] = useUpdateTierMutation();
  const [deleteTier] = useDeleteTierMutation();
  const organizationCurrency = organizationQuery.data?.currency;

  async function submitTier(values) {
    const tierInput = buildTierInput(values);
    await (tier ? updateTier({tierId: tier.id, tierInput}) : createTier({tierInput})).unwrap();
    showToast({message: 'Tier saved'});
    navigation.goBack();
  }

  if (!organizationCurrency) {
    return (
      <Screen title={title}>
        <QueryBoundary query={organizationQuery} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      headerRight={
        tier && (
          <DeleteButton
            noun="tier"
            name={tier.name}
            message="The tier and its benefits are removed for good."
            onDelete={() => deleteTier({tierId: tier.id}).unwrap()}
          />
        )
      }
      submitLabel="Save tier"
      initialValues={createTierValues(tier, organizationCurrency)}
      validationSchema={tierSchema}
      onSubmit={submitTier}>
      <PriceFields organizationCurrency={organizationCurrency} />
      <BenefitFields />
    </FormScreen>
  );
}

function PriceFields({organizationCurrency}) {
  const {initialValues, values} = useFormikContext();
  const currencies = [...new Set([initialValues.currency, organizationCurrency])];

  return (
    <Card>
      <FormTextField name="name" label="Tier name" autoCapitalize="words" />
      <FormCheckbox
        name="isForSale"
        title="For sale in the app"
        subtitle="Otherwise only staff can assign it"
      />
      {values.isForSale && currencies.length > 1 && (
        <FormSelect
          name="currency"
          label="Currency"
          options={currencies.map(currency => ({value: currency, label: currency}))}
        />
      )}
      {values.isForSale && (
        <FormTextField
          name="price"
          label={`Yearly dues (${values.currency})`}
          inputMode="decimal"
        />
      )}
    </Card>
  );
}
