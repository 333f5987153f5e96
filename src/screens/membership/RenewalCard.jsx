import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';

import Button from '../../components/buttons/Button';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import Text from '../../components/text/Text';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useListTiersQuery} from '../../services/api';
import {spacing} from '../../theme';
import {formatCalendarDate} from '../../utils/dates';
import {formatExpiryCountdown, isLifetime, isRenewalOpen} from '../../utils/membership';
import {formatPrice} from '../../utils/money';
import {joinWithDot} from '../../utils/text';

/** @param {{membership: import('../../utils/membership').Membership}} props */
export default function RenewalCard({membership, checkout}) {
  if (membership.status === 'pending' || isRenewalOpen(membership)) {
    return <PaymentPrompt membership={membership} checkout={checkout} />;
  }
  return (
    <RowGroup>
      {isLifetime(membership) ? (
        <ListRow icon={SparklesIcon} title="Yours for life" subtitle="You never need to renew" />
      ) : (
        <ListRow
          icon={CalendarDaysIcon}
          title="You’re paid up"
          subtitle={`Renewal opens ${formatCalendarDate(membership.renewalStartDate)}`}
        />
      )}
    </RowGroup>
  );
}

function PaymentPrompt({membership, checkout}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {data: tiers} = useListTiersQuery();

  const {currency, nextExpiryDate, priceCents, status, tierId} = membership;
  const isJoining = status === 'pending';
  const actionLabel = isJoining ? 'Join' : 'Renew';
  const isForSale = priceCents !== null;

  return (
    <RowGroup>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label">
            {isJoining ? 'One step left' : formatExpiryCountdown(membership)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isForSale
              ? `${actionLabel} through ${formatCalendarDate(nextExpiryDate)}`
              : 'Your tier isn’t sold in the app. Contact the office to keep it.'}
          </Text>
        </View>
        {isForSale && (
          <Button
            size="compact"
            label={joinWithDot(actionLabel, formatPrice(priceCents, currency))}
            isBusy={checkout.isStarting}
            disabled={!isOnline}
            onPress={() => checkout.startCheckout(membership)}
            style={styles.button}
          />
        )}
      </View>
      {tiers?.items.some(tier => tier.id !== tierId) && (
        <ListRow title="Choose another tier" onPress={() => navigation.navigate('ChangeTier')} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  // The button keeps its own width beside the texts, and fills the row once it wraps.
  texts: {flexGrow: 100, flexShrink: 1, flexBasis: 170},
  button: {flexGrow: 1},
});
