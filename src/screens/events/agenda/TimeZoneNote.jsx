import {StyleSheet} from 'react-native';

import Text from '../../../components/text/Text';
import {formatTimeZoneNote} from './sessionText';

export default function TimeZoneNote({sessions, timeZone}) {
  const note = formatTimeZoneNote(sessions, timeZone);

  return (
    Boolean(note) && (
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {note}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  note: {textAlign: 'center'},
});
