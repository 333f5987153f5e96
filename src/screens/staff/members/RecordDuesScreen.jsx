import {useFormikContext} from 'formik';
import {object, string} from 'yup';

import Banner from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/toast';
import FormScreen from '../../../components/form/FormScreen';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import PersonRow from '../../../components/lists/PersonRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useRecordDuesPaymentMutation} from '../../../services/api';
import {formatCalendarDate} from '../../../utils/dates';
import {formatAmountInput, parseAmount} from '../../../utils/money';
import {formatEmail} from '../../../utils/text';
import TierBoundary from './TierBoundary';
import TierSelect from './TierSelect';

const TITLE = 'Record a payment';

function findTier(tiers, tierId) {
  return tiers.find(tier => tier.id === tierId) ?? tiers[0];
}

/** The amount defaults to that of the open invoice, or else to the tier's price. */
function createPaymentValues(tier, invoice) {
  const amountCents = invoice?.tierId === tier.id ? invoice.amountCents : tier.priceCents;
  return {
    tierId: tier.id,
    currency: tier.currency,
    amount: amountCents ? formatAmountInput(amountCents, tier.currency) : '',
  };
}

const paymentSchema = object({
  amount: string().test(
    'positive-amount',
    'Enter the amount that you received.',
    (amount, {parent}) => parseAmount(amount ?? '', parent.currency) > 0,
  ),
});

/** `route.params.member` is a snapshot, so that the server can detect a repeated submission. */
export default function RecordDuesScreen({navigation, route}) {
  const {member} = route.params;
  const {expiryDate = null, invoice, tierId: currentTierId} = member.membership ?? {};
  const [recordDuesPayment] = useRecordDuesPaymentMutation();

  async function submitPayment({tierId, amount, currency}) {
    const recordedDuesPayment = {
      tierId,
      amountCents: parseAmount(amount, currency),
      expectedExpiryDate: expiryDate,
    };
    await recordDuesPayment({userId: member.id, recordedDuesPayment}).unwrap();
    showToast({message: 'Payment recorded'});
    navigation.goBack();
  }

  return (
    <TierBoundary title={TITLE}>
      {tiers => (
        <FormScreen
          title={TITLE}
          submitLabel="Record payment"
          initialValues={createPaymentValues(
            findTier(tiers, invoice?.tierId ?? currentTierId),
            invoice,
          )}
          validationSchema={paymentSchema}
          onSubmit={submitPayment}>
          <RowGroup>
            <PersonRow person={member} subtitle={formatEmail(member.email)} />
          </RowGroup>
          <PaymentFields tiers={tiers} invoice={invoice} />
          <Banner
            title={`This pays through ${formatCalendarDate(member.nextExpiryDate)}.`}
            message="Record only money that you’ve received. No card is charged."
          />
        </FormScreen>
      )}
    </TierBoundary>
  );
}

function PaymentFields({tiers, invoice}) {
  const {setValues, values} = useFormikContext();

  return (
    <Card>
      <TierSelect
        tiers={tiers}
        onChange={tierId => setValues(createPaymentValues(findTier(tiers, tierId), invoice))}
      />
      <FormTextField name="amount" label={`Amount (${values.currency})`} inputMode="decimal" />
    </Card>
  );
}
