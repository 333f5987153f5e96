import {useNavigation} from '@react-navigation/native';

import {formatCount, formatNumber} from '../../../utils/text';
import StatTileRow from '../common/StatTileRow';
import {formatCompactNumber} from './formatCompactNumber';
import MonthlyChart from './MonthlyChart';

/** @param {{members: import('../../../services/api/generated/schema').MemberStatistics}} props */
export default function MemberOverview({members}) {
  const navigation = useNavigation();
  const {activeCount, newCount, graceCount, renewalRate, renewalsDue} = members;

  function openMembers(status) {
    navigation.navigate('StaffMembers', {status});
  }

  const activeTile = {
    label: 'Active members',
    value: formatNumber(activeCount),
    chip: {
      label: `+${formatNumber(newCount)} this month`,
      tone: newCount > 0 ? 'success' : 'neutral',
    },
    onPress: () => openMembers('active'),
  };
  const renewalTile = {
    label: 'Renewal rate',
    value: renewalRate === null ? '–' : `${Math.round(renewalRate * 100)}%`,
    chip: {
      label: `${formatNumber(graceCount)} in grace`,
      tone: graceCount > 0 ? 'warning' : 'neutral',
    },
    onPress: () => openMembers('grace'),
  };

  return (
    <>
      <StatTileRow tiles={[activeTile, renewalTile]} />
      <MonthlyChart
        title="Renewals due"
        period={`Next ${renewalsDue.length} months`}
        entries={renewalsDue}
        currentMonthIndex={0}
        formatValue={formatCompactNumber}
        describeValue={count => formatCount(count, 'renewal')}
        onPress={() => openMembers('renewal_due')}
      />
    </>
  );
}
