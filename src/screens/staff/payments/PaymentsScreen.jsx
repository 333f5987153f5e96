import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';

import IconButton from '../../../components/buttons/IconButton';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Screen from '../../../components/layout/Screen';
import {useSearchText} from '../../../hooks/useSearchText';
import {spacing} from '../../../theme';
import {useCsvExport} from '../common/useCsvExport';
import InvoiceList from './InvoiceList';
import LedgerList from './LedgerList';
import ManualRefundList from './ManualRefundList';

const TABS = [
  {value: 'invoices', label: 'Invoices', noun: 'open invoice', List: InvoiceList},
  {value: 'refunds', label: 'To refund', noun: 'open refund', List: ManualRefundList},
  {value: 'ledger', label: 'Ledger', noun: 'payment', List: LedgerList},
];

export default function PaymentsScreen({route}) {
  const {text, setText, query} = useSearchText();
  const [tabName, setTabName] = useState(route.params?.showsLedger ? 'ledger' : 'invoices');
  const [exportLedger, isExporting] = useCsvExport('/staff/payments.csv');
  const {List, noun} = TABS.find(tab => tab.value === tabName);

  const noMatchState = (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={`No ${noun} matches`}
      message="Try a name, an email address, an invoice reference or a receipt number."
      action={
        tabName === 'ledger'
          ? {label: 'Search open invoices', onPress: () => setTabName('invoices')}
          : {label: 'Search the ledger', onPress: () => setTabName('ledger')}
      }
    />
  );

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
      }
      headerContent={
        <SearchField placeholder="Search payer or reference" value={text} onChangeText={setText} />
      }>
      <SegmentedControl options={TABS} value={tabName} onChange={setTabName} style={styles.tabs} />
      <List query={query} noMatchState={noMatchState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: spacing.lg, marginTop: spacing.lg},
});
