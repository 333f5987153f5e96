import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';

import EmptyState from '../../components/feedback/EmptyState';
import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import DuesHistory from '../../components/membership/DuesHistory';
import PaymentSheet from '../../components/payment/PaymentSheet';
import {useMembership} from '../../hooks/useMembership';
import MembershipOverview from './MembershipOverview';
import MembershipSkeleton from './MembershipSkeleton';
import TierComparison from './TierComparison';
import {useDuesCheckout} from './useDuesCheckout';

const CARD_OVERLAP = 104;

export default function MembershipScreen({navigation}) {
  const {membership, query} = useMembership();
  const checkout = useDuesCheckout();
  const canJoin = query.data?.status === null && !query.data.needsVerification;

  function renderContent() {
    return membership ? (
      <MembershipOverview membership={membership} checkout={checkout} onRefresh={query.refetch} />
    ) : (
      <ScrollContent>
        <EmptyState
          icon={EnvelopeIcon}
          title="Your membership is waiting"
          message="Verify your email address to see your card and use your benefits."
          action={{label: 'Verify email', onPress: () => navigation.navigate('VerifyEmail')}}
        />
      </ScrollContent>
    );
  }

  // A declined first payment replaces the comparison with a pending card, under the open sheet.
  return (
    <>
      {canJoin ? (
        <TierComparison title="Become a member" actionLabel="Join" checkout={checkout}>
          <DuesHistory title="Past payments" payments={query.data.payments} />
        </TierComparison>
      ) : (
        <Screen
          title="Membership"
          overlap={membership ? CARD_OVERLAP : false}
          offlineMessage={membership ? 'Showing your saved card' : undefined}>
          <QueryBoundary query={query} skeleton={<MembershipSkeleton />}>
            {renderContent}
          </QueryBoundary>
        </Screen>
      )}
      {checkout.sheetProps && <PaymentSheet {...checkout.sheetProps} />}
    </>
  );
}
