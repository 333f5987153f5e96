import PaymentSheet from '../../components/payment/PaymentSheet';
import {useMembership} from '../../hooks/useMembership';
import TierComparison from './TierComparison';
import {useDuesCheckout} from './useDuesCheckout';

export default function ChangeTierScreen({navigation}) {
  const {membership} = useMembership();
  const checkout = useDuesCheckout({onComplete: navigation.goBack});

  return (
    <>
      <TierComparison
        title="Choose a tier"
        actionLabel={membership?.expiryDate ? 'Renew' : 'Join'}
        initialTierId={membership?.tierId}
        checkout={checkout}
      />
      {checkout.sheetProps && <PaymentSheet {...checkout.sheetProps} />}
    </>
  );
}
