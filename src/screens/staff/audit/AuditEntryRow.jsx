import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import ListRow from '../../../components/lists/ListRow';
import Text from '../../../components/text/Text';
import {formatDate, formatTime} from '../../../utils/dates';
import {joinWithDot} from '../../../utils/text';

const CATEGORY_ICONS = {
  money: BanknotesIcon,
  membership: IdentificationIcon,
  role: ShieldCheckIcon,
  moderation: FlagIcon,
  event: CalendarDaysIcon,
};

/** @param {{entry: import('../../../services/api/generated/schema').AuditEntryDetail}} props */
export default function AuditEntryRow({entry}) {
  const {actorName, category, createdAt, subjectName, summary} = entry;
  const actorText = actorName ? `By ${actorName}` : 'From the command line';

  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      title={summary}
      subtitle={subjectName ? `${actorText}, for ${subjectName}` : actorText}>
      <Text variant="caption" color="textSecondary">
        {joinWithDot(formatDate(createdAt), formatTime(createdAt))}
      </Text>
    </ListRow>
  );
}
