import {useNavigation} from '@react-navigation/native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';

import Chip from '../../../components/chips/Chip';
import PersonRow from '../../../components/lists/PersonRow';
import {formatTag, joinWithDot} from '../../../utils/text';
import {countDaysUntil, formatFollowUpDay} from '../followUpDates';
import {useEditedConnection} from '../useEditedConnection';

/** @param {{connection: import('../../../services/api/generated/schema').ConnectionDetail}} props */
export default function ContactRow({connection, isFollowUp = false}) {
  const navigation = useNavigation();
  const {contact, notes, tags, followUpAt} = useEditedConnection(connection);

  function renderChip() {
    if (isFollowUp && followUpAt) {
      const tone = countDaysUntil(followUpAt) > 0 ? 'neutral' : 'warning';
      return <Chip icon={BellIcon} label={formatFollowUpDay(followUpAt)} tone={tone} />;
    }
    return tags.length > 0 && <Chip label={formatTag(tags[0])} />;
  }

  const [firstNoteLine] = isFollowUp || contact.isDeleted ? notes.split('\n') : [];

  return (
    <PersonRow
      person={contact}
      subtitle={firstNoteLine || joinWithDot(contact.title, contact.company)}
      numberOfLines={1}
      trailing={renderChip()}
      onPress={() =>
        navigation.navigate('ContactDetail', {
          connectionId: connection.id,
          listedConnection: connection,
        })
      }
    />
  );
}
