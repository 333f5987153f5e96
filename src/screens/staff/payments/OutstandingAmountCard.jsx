import Button from '../../../components/buttons/Button';
import ChipRow from '../../../components/chips/ChipRow';
import Card from '../../../components/layout/Card';
import RecordSummary from './RecordSummary';

/** An open invoice or a manual refund, with the action that settles it. `children` are chips. */
export default function OutstandingAmountCard({record, actionLabel, onAction, children}) {
  return (
    <Card>
      <RecordSummary record={record} />
      <ChipRow>{children}</ChipRow>
      <Button
        label={actionLabel}
        aria-label={`${actionLabel}, ${record.payerName}`}
        variant="secondary"
        size="compact"
        onPress={onAction}
      />
    </Card>
  );
}
