import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import {formatDuration, formatMonthDay, formatTime} from '../../../utils/dates';
import {formatRoomAndSpeakers} from './sessionText';
import StarButton from './StarButton';

// At 200% text, an unlimited time column would leave no width for the title.
const MAX_TIME_SCALE = 1.3;

/** With `showsDay` the date replaces the duration. `children` go below the subtitle. */
function SessionRow({session, timeZone, showsDay = false, children}) {
  const navigation = useNavigation();
  const {id: sessionId, eventId, startsAt, endsAt} = session;
  const [clockTime, dayPeriod] = formatTime(startsAt, timeZone).split(' ');

  return (
    <ListRow
      leading={
        <View style={styles.time}>
          <Text variant="label" maxFontSizeMultiplier={MAX_TIME_SCALE}>
            {clockTime}{' '}
            <Text variant="chip" maxFontSizeMultiplier={MAX_TIME_SCALE} style={styles.dayPeriod}>
              {dayPeriod}
            </Text>
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TIME_SCALE}>
            {showsDay ? formatMonthDay(startsAt, timeZone) : formatDuration(startsAt, endsAt)}
          </Text>
        </View>
      }
      title={session.title}
      subtitle={formatRoomAndSpeakers(session)}
      numberOfLines={3}
      accessory={<StarButton session={session} variant="plain" style={styles.star} />}
      onPress={() => navigation.push('SessionDetail', {eventId, sessionId})}
      style={styles.row}>
      {children}
    </ListRow>
  );
}

export default memo(SessionRow);

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', gap: 8, paddingRight: 0},
  time: {minWidth: 66, maxWidth: 86},
  dayPeriod: {fontSize: 10},
  star: {alignSelf: 'flex-start', marginTop: -5, marginRight: -6},
});
