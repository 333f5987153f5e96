import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import StarIcon from 'react-native-heroicons/solid/StarIcon';
import {useSelector} from 'react-redux';

import Icon from '../../components/graphics/Icon';
import ListRow from '../../components/lists/ListRow';
import {selectStarredSessions} from '../../store/starredSessions';
import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {formatMonthDay, getDayKey} from '../../utils/dates';
import {formatZonedTime, getPhase} from '../../utils/events';
import {joinWithDot} from '../../utils/text';

function describeStart(session, timeZone, now) {
  if (getPhase(session, now) === 'inProgress') {
    return 'Now';
  }
  const isToday = getDayKey(session.startsAt, timeZone) === getDayKey(now, timeZone);
  const prefix = isToday ? 'Next' : formatMonthDay(session.startsAt, timeZone);
  return `${prefix} at ${formatZonedTime(session.startsAt, timeZone)}`;
}

/** The next starred session of `event`, or the last one while it is in progress. */
export default function NextSessionRow({event, now}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const sessions = useSelector(selectStarredSessions).filter(({eventId}) => eventId === event.id);
  const findByPhase = phase => sessions.find(candidate => getPhase(candidate, now) === phase);
  const session = findByPhase('upcoming') ?? findByPhase('inProgress');

  if (!session) {
    return null;
  }
  return (
    <ListRow
      leading={<Icon icon={StarIcon} size={22} color="star" />}
      title={session.title}
      subtitle={joinWithDot(describeStart(session, event.timezone, now), session.room)}
      numberOfLines={3}
      onPress={() =>
        navigation.navigate('SessionDetail', {eventId: event.id, sessionId: session.id})
      }
      style={[styles.row, {borderColor: colors.border}]}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md, borderWidth: 1, borderRadius: radii.button},
});
