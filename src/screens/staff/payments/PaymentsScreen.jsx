import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import {useDispatch} from 'react-redux';

import IconButton from '../../../components/buttons/IconButton';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Screen from '../../../components/layout/Screen';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {shareServerFile} from '../../../services/api/transfers';
import {spacing} from '../../../theme';
import InvoiceList from './InvoiceList';
import LedgerList from './LedgerList';
import ManualRefundList from './ManualRefundList';

const TABS = [
  {value: 'invoices', label: 'Invoices', List: InvoiceList},
  {value: 'refunds', label: 'To refund', List: ManualRefundList},
  {value: 'ledger', label: 'Ledger', List: LedgerList},
];
const EXPORT_FILE = {url: '/staff/payments.csv', fileName: 'payments.csv', mimeType: 'text/csv'};

export default function PaymentsScreen() {
  const dispatch = useDispatch();
  const [tabName, setTabName] = useState('invoices');
  const [exportLedger, isExporting] = useAsyncAction(() => dispatch(shareServerFile(EXPORT_FILE)));
  const {List} = TABS.find(tab => tab.value === tabName);

  return (
    <Screen
      title="Payments"
      headerRight={
        <IconButton
          icon={ArrowUpTrayIcon}
          label="Export payments as CSV"
          isBusy={isExporting}
          onPress={exportLedger}
        />
      }>
      <SegmentedControl options={TABS} value={tabName} onChange={setTabName} style={styles.tabs} />
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: spacing.lg, marginTop: spacing.lg},
});
