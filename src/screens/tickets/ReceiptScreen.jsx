import {StyleSheet, View} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {useDispatch} from 'react-redux';

import Button from '../../components/buttons/Button';
import Chip from '../../components/chips/Chip';
import QueryBoundary from '../../components/feedback/QueryBoundary';
import IconCircle from '../../components/graphics/IconCircle';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import DetailTable from '../../components/payment/DetailTable';
import DetailSkeleton from '../../components/skeletons/DetailSkeleton';
import Text from '../../components/text/Text';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useGetReceiptQuery} from '../../services/api';
import {shareServerFile} from '../../services/api/transfers';
import {spacing} from '../../theme';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

const METHOD_LABELS = {card: 'Card', manual: 'Received by staff'};

export default function ReceiptScreen({route}) {
  const dispatch = useDispatch();
  const receiptQuery = useGetReceiptQuery({paymentId: route.params.paymentId});
  const [shareReceipt, isSharing] = useAsyncAction(({id, receiptNumber}) =>
    dispatch(
      shareServerFile({
        url: `/payments/${id}/receipt.html`,
        fileName: `receipt-${receiptNumber}.html`,
        mimeType: 'text/html',
      }),
    ),
  );

  return (
    <Screen
      title="Receipt"
      overlap={Boolean(receiptQuery.currentData)}
      footer={
        receiptQuery.currentData && (
          <Button
            label="Share receipt"
            icon={ArrowUpTrayIcon}
            isBusy={isSharing}
            onPress={() => shareReceipt(receiptQuery.currentData)}
          />
        )
      }>
      <QueryBoundary query={receiptQuery} skeleton={<DetailSkeleton />}>
        {receipt => (
          <ScrollContent onRefresh={receiptQuery.refetch}>
            <PaymentCard receipt={receipt} />
            {receipt.refunds.length > 0 && <RefundList receipt={receipt} />}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** @param {{receipt: import('../../services/api/generated/schema').Receipt}} props */
function PaymentCard({receipt}) {
  return (
    <Card>
      <View style={styles.summary}>
        <IconCircle icon={CheckIcon} tone="success" size={56} />
        <Text variant="display">{formatMoney(receipt.amountCents, receipt.currency)}</Text>
        <Text color="textSecondary" style={styles.description}>
          {receipt.description}
        </Text>
      </View>
      <DetailTable
        rows={[
          {label: 'Paid to', value: receipt.organizationName},
          {label: 'Paid by', value: receipt.payerName},
          {label: 'Date', value: formatDate(receipt.paidAt, receipt.timezone)},
          {label: 'Method', value: METHOD_LABELS[receipt.method]},
          {label: 'Number', value: receipt.receiptNumber},
        ]}
      />
    </Card>
  );
}

function RefundList({receipt}) {
  return (
    <Section title="Refunds">
      <RowGroup>
        {receipt.refunds.map(refund => (
          <ListRow
            key={refund.id}
            title={formatMoney(refund.amountCents, receipt.currency)}
            subtitle={formatDate(refund.createdAt, receipt.timezone)}
            trailing={
              refund.status === 'succeeded' ? (
                <Chip label="Refunded" tone="success" />
              ) : (
                <Chip label="On its way" tone="warning" />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md},
  description: {textAlign: 'center'},
});
