import {StyleSheet, View} from 'react-native';

import Icon from '../../components/graphics/Icon';
import SelectionMark from '../../components/inputs/SelectionMark';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import {BENEFIT_ICONS} from '../../components/membership/benefitIcons';
import Text from '../../components/text/Text';
import {spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {formatCalendarDate} from '../../utils/dates';
import {formatPrice} from '../../utils/money';

/** @param {{tier: import('../../services/api/generated/schema').TierOffer}} props */
export default function TierOption({tier, isSelected, onPress}) {
  const {colors} = useTheme();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, {borderColor: isSelected ? colors.primary : colors.border}]}>
      <View style={styles.header}>
        <SelectionMark isSelected={isSelected} />
        <View style={styles.texts}>
          <View style={styles.nameAndPrice}>
            <Text variant="heading" style={styles.name}>
              {tier.name}
            </Text>
            <Text variant="title">{formatPrice(tier.priceCents, tier.currency)}</Text>
          </View>
          <Text variant="caption" color="textSecondary">
            One year, through {formatCalendarDate(tier.nextExpiryDate)}
          </Text>
        </View>
      </View>
      {tier.benefits.length > 0 && <Divider />}
      {tier.benefits.map(benefit => (
        <View key={benefit.id} style={styles.benefit}>
          <Icon icon={BENEFIT_ICONS[benefit.icon].icon} size={22} color="textSecondary" />
          <View style={styles.texts}>
            <Text>{benefit.title}</Text>
            {isSelected && Boolean(benefit.description) && (
              <Text variant="caption" color="textSecondary">
                {benefit.description}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  nameAndPrice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  name: {flexGrow: 1, maxWidth: '100%'},
  benefit: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
