import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import ListRow from '../../../components/lists/ListRow';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {spacing} from '../../../theme';
import {formatDuration, formatMonthDay, formatTime} from '../../../utils/dates';
import {joinWithDot} from '../../../utils/text';
import {formatRoomAndSpeakers} from './sessionText';
import StarButton from './StarButton';

function TimeColumn({startTime, caption}) {
  const [clockTime, dayPeriod] = startTime.split(' ');

  return (
    <FontScaleLimit>
      <View style={styles.time}>
        <Text variant="label">
          {clockTime}{' '}
          <Text variant="chip" style={styles.dayPeriod}>
            {dayPeriod}
          </Text>
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </FontScaleLimit>
  );
}

/** With `showsDay` the date replaces the duration. `children` go below the subtitle. */
function SessionRow({session, timeZone, showsDay = false, children}) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const {id: sessionId, eventId, startsAt, endsAt} = session;
  const startTime = formatTime(startsAt, timeZone);
  const caption = showsDay ? formatMonthDay(startsAt, timeZone) : formatDuration(startsAt, endsAt);
  const details = formatRoomAndSpeakers(session);

  return (
    <ListRow
      leading={!isTextLarge && <TimeColumn startTime={startTime} caption={caption} />}
      title={session.title}
      subtitle={isTextLarge ? joinWithDot(startTime, caption, details) : details}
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
  time: {minWidth: 68, maxWidth: 86},
  dayPeriod: {fontSize: 10},
  star: {alignSelf: 'flex-start', marginTop: -5, marginRight: -6},
});
