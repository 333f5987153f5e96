import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import Chip from '../chips/Chip';

const CHIP_PROPS_BY_STATUS = {
  active: {label: 'Active', icon: CheckCircleIcon, tone: 'success'},
  grace: {label: 'Grace period', icon: ExclamationTriangleIcon, tone: 'warning'},
  expired: {label: 'Expired', icon: XCircleIcon, tone: 'danger'},
  pending: {label: 'Pending', icon: ClockIcon, tone: 'warning'},
};

export default function MembershipStatusChip({status, ...chipProps}) {
  return <Chip {...CHIP_PROPS_BY_STATUS[status]} {...chipProps} />;
}
