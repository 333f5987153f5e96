import Chip from '../../../components/chips/Chip';
import {getPhase} from '../../../utils/events';

const STATUS_CHIPS = {
  cancelled: {label: 'Cancelled', tone: 'danger'},
  draft: {label: 'Draft', tone: 'warning'},
  upcoming: {label: 'Published', tone: 'success'},
  inProgress: {label: 'Happening now', tone: 'accent'},
  ended: {label: 'Ended', tone: 'neutral'},
};

function getEventStatus(event) {
  if (event.cancelledAt) {
    return 'cancelled';
  }
  return event.published ? getPhase(event, Date.now()) : 'draft';
}

/** @param {{event: import('../../../services/api/generated/schema').StaffEventSummary}} props */
export default function EventStatusChip({event}) {
  return <Chip {...STATUS_CHIPS[getEventStatus(event)]} />;
}
