import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import Text from '../../../components/text/Text';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {spacing} from '../../../theme';
import {SECOND_MS} from '../../../utils/dates';
import {describeFooter} from './describeFooter';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

/** @param {{event: import('../../../services/api/generated/schema').EventDetail}} props */
export default function EventFooter({event}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {banner, caption, value, action} = describeFooter(event, useCurrentTime(CLOCK_INTERVAL_MS));

  if (banner) {
    return <Banner {...banner} />;
  }
  return (
    <View style={styles.footer}>
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="title">{value}</Text>
      </View>
      <Button
        label={action.label}
        disabled={Boolean(action.requiresNetwork) && !isOnline}
        onPress={() => navigation.navigate(action.routeName, {eventId: event.id, ...action.params})}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  summary: {flexGrow: 1},
  button: {flexGrow: 1.4},
});
