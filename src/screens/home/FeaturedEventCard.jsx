import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import DateBadge from '../../components/chips/DateBadge';
import Card from '../../components/layout/Card';
import Text from '../../components/text/Text';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {spacing} from '../../theme';
import {formatShortDate} from '../../utils/dates';
import {joinWithDot} from '../../utils/text';

/** The frame of Home's event cards. `children` are the actions. */
export default function FeaturedEventCard({event, overline, chip, subtitle, children}) {
  const navigation = useNavigation();
  const hasBadge = !useIsTextLarge();

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="textSecondary">
          {overline}
        </Text>
        {chip}
      </View>
      <Touchable
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        style={styles.event}>
        {hasBadge && <DateBadge instant={event.startsAt} timeZone={event.timezone} />}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={3}>
            {event.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinWithDot(!hasBadge && formatShortDate(event.startsAt, event.timezone), subtitle)}
          </Text>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  event: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flexShrink: 1},
});
