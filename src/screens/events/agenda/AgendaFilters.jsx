import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import StarIcon from 'react-native-heroicons/outline/StarIcon';

import TextButton from '../../../components/buttons/TextButton';
import FilterChips from '../../../components/chips/FilterChips';
import SearchField from '../../../components/inputs/SearchField';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {formatCount, joinWithDot} from '../../../utils/text';
import RoomFilter from './RoomFilter';
import {formatTimeZoneNote} from './sessionText';

/** `filters` is the result of `useAgendaFilters`. */
export default function AgendaFilters({event, filters, onSearchFocus}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {sessions, dayOptions, rooms, room} = filters;

  return (
    <FontScaleLimit maxScale={1.5}>
      {dayOptions.length > 1 && (
        <FilterChips
          label="Day"
          options={dayOptions}
          value={filters.dayKey}
          onChange={filters.selectDay}
        />
      )}
      <View style={styles.row}>
        <SearchField
          variant="surface"
          placeholder="Search sessions"
          value={filters.text}
          onChangeText={filters.setText}
          onFocus={onSearchFocus}
          style={[styles.flexible, {backgroundColor: colors.surface}]}
        />
        {rooms.length > 1 && <RoomFilter rooms={rooms} value={room} onChange={filters.setRoom} />}
      </View>
      <View style={[styles.row, styles.summary]}>
        <Text aria-live="polite" variant="caption" color="textSecondary" style={styles.flexible}>
          {joinWithDot(
            formatCount(sessions.length, 'session'),
            room,
            formatTimeZoneNote(sessions, event.timezone),
          )}
        </Text>
        <TextButton
          size="compact"
          icon={StarIcon}
          label="My agenda"
          onPress={() => navigation.navigate('MyAgenda', {eventId: event.id})}
        />
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  flexible: {flex: 1},
  summary: {marginVertical: -10, paddingHorizontal: spacing.xs},
});
