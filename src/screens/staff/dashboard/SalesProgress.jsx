import ProgressBar from '../../../components/feedback/ProgressBar';
import Field from '../../../components/inputs/Field';
import {getPhase} from '../../../utils/events';
import {describeCheckIns, describeSales} from '../common/eventFigures';

/**
 * Check-ins from the first scan or the start of the event, and seats sold before that.
 *
 * @param {{event: import('../../../services/api/generated/schema').EventSales}} props
 */
export default function SalesProgress({event}) {
  const showsCheckIns = event.checkedInCount > 0 || getPhase(event, Date.now()) !== 'upcoming';
  const {progress, label} = showsCheckIns ? describeCheckIns(event) : describeSales(event);

  return (
    <Field hint={label}>
      <ProgressBar
        progress={progress}
        label={label}
        color={showsCheckIns ? 'success' : 'primary'}
      />
    </Field>
  );
}
