import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import FontScaleLimit from '../../../components/FontScaleLimit';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import {spacing} from '../../../theme';
import {formatDuration, formatMonthDay, formatTime} from '../../../utils/dates';
import {formatRoomAndSpeakers} from './sessionText';
import StarButton from './StarButton';

/** With `showsDay` the date replaces the duration. `children` go below the subtitle. */
function SessionRow({session, timeZone, showsDay = false, children}) {
  const navigation = useNavigation();
  const {id: sessionId, eventId, startsAt, endsAt} = session;
  const [clockTime, dayPeriod] = formatTime(startsAt, timeZone).split(' ');

  return (
    <ListRow
      leading={
        <FontScaleLimit>
          <View style={styles.time}>
            <Text variant="label">
              {clockTime}{' '}
              <Text variant="chip" style={styles.dayPeriod}>
                {dayPeriod}
              </Text>
            </Text>
            <Text variant="caption" color="textSecondary">
              {showsDay ? formatMonthDay(startsAt, timeZone) : formatDuration(startsAt, endsAt)}
            </Text>
          </View>
        </FontScaleLimit>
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
  row: {alignItems: 'flex-start', gap: spacing.sm, paddingRight: 0},
  time: {minWidth: 66, maxWidth: 86},
  dayPeriod: {fontSize: 10},
  star: {alignSelf: 'flex-start', marginTop: -5, marginRight: -6},
});
