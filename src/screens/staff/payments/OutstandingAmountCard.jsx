import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipRow from '../../../components/ChipRow';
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
