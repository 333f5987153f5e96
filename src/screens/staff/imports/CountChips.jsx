import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import {formatCount, formatNumber} from '../../../utils/text';

/** @param {{report: import('../../../services/api/generated/schema').ImportReport}} props */
export default function CountChips({report, isCentered}) {
  const {createdCount, updatedCount, unchangedCount, rowErrors} = report;

  return (
    <ChipRow isCentered={isCentered}>
      <Chip tone="success" label={`${formatNumber(createdCount)} new`} />
      <Chip label={`${formatNumber(updatedCount)} updated`} />
      {unchangedCount > 0 && <Chip label={`${formatNumber(unchangedCount)} unchanged`} />}
      {rowErrors.length > 0 && (
        <Chip tone="danger" label={formatCount(rowErrors.length, 'needs a fix', 'need a fix')} />
      )}
    </ChipRow>
  );
}
