import {useNavigation} from '@react-navigation/native';

import {formatExpiryCountdown, isRenewalOpen} from '../../utils/membership';
import {formatMoney} from '../../utils/money';
import {joinWithDot} from '../../utils/text';
import Logo from '../graphics/Logo';
import Card from '../layout/Card';
import ListRow from '../lists/ListRow';

const JOIN_TEXTS = {title: 'Become a member', subtitle: 'Member prices, directory and more'};
const VERIFICATION_TEXTS = {
  title: 'Your membership is waiting',
  subtitle: 'Verify your email to use it',
};

function getMemberTexts(membership) {
  if (membership.invoice) {
    const {amountCents, currency, reference} = membership.invoice;
    return {
      title: 'Your dues invoice is open',
      subtitle: joinWithDot(formatMoney(amountCents, currency), reference),
    };
  }
  if (membership.status === 'pending') {
    return {title: 'Finish joining', subtitle: 'Pay your dues to activate your card'};
  }
  return isRenewalOpen(membership)
    ? {title: 'Renew your membership', subtitle: formatExpiryCountdown(membership)}
    : null;
}

/**
 * Links to the Membership screen when the user can join, renew or pay. Otherwise renders null.
 * The props are the result of `useMembership`.
 */
export default function MembershipPrompt({membership, query}) {
  const navigation = useNavigation();
  const nonMemberTexts = query.data?.needsVerification ? VERIFICATION_TEXTS : JOIN_TEXTS;
  const texts = membership ? getMemberTexts(membership) : nonMemberTexts;

  if (!query.data || !texts) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Logo size={44} />}
        onPress={() => navigation.navigate('Membership')}
        {...texts}
      />
    </Card>
  );
}
