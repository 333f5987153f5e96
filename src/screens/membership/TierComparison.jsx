import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/feedback/EmptyState';
import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import CardSkeleton from '../../components/skeletons/CardSkeleton';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useListTiersQuery} from '../../services/api';
import {formatPrice} from '../../utils/money';
import {joinWithDot} from '../../utils/text';
import TierOption from './TierOption';

/** A screen that compares the tiers for sale. `children` go below them. */
export default function TierComparison({title, actionLabel, initialTierId, checkout, children}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const tiersQuery = useListTiersQuery();
  const [selectedTierId, setSelectedTierId] = useState(initialTierId);

  const tiers = tiersQuery.data?.items ?? [];
  const selectedTier = tiers.find(tier => tier.id === selectedTierId) ?? tiers[0];

  function checkOutSelectedTier() {
    const {id, name, priceCents, currency, nextExpiryDate} = selectedTier;
    checkout.startCheckout({tierId: id, tier: name, priceCents, currency, nextExpiryDate});
  }

  const footer = selectedTier && (
    <Button
      label={joinWithDot(actionLabel, formatPrice(selectedTier.priceCents, selectedTier.currency))}
      isBusy={checkout.isStarting}
      disabled={!isOnline}
      onPress={checkOutSelectedTier}
    />
  );

  return (
    <Screen title={title} footer={footer} offlineMessage="Connect to continue">
      <QueryBoundary query={tiersQuery} skeleton={<CardSkeleton cardCount={2} />}>
        {() => (
          <ScrollContent onRefresh={tiersQuery.refetch}>
            {tiers.map(tier => (
              <TierOption
                key={tier.id}
                tier={tier}
                isSelected={tier === selectedTier}
                onPress={() => setSelectedTierId(tier.id)}
              />
            ))}
            {tiers.length === 0 && (
              <EmptyState
                icon={IdentificationIcon}
                title="Membership isn’t on sale yet"
                message="You can still register for events and meet people there."
                action={{
                  label: 'Browse events',
                  onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
                }}
              />
            )}
            {children}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
