import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import ButtonRow from '../../../components/ButtonRow';
import {spacing} from '../../../theme';
import {formatCount, formatNumber} from '../../../utils/text';
import StatTile from '../shared/StatTile';
import {formatCompactNumber} from './formatCompactNumber';
import MonthlyChart from './MonthlyChart';

/** @param {{members: import('../../../services/api/generated/schema').MemberStatistics}} props */
export default function MemberOverview({members}) {
  const navigation = useNavigation();
  const {activeCount, newCount, graceCount, renewalRate, renewalsDue} = members;

  function openMembers(status) {
    navigation.navigate('StaffMembers', {status});
  }

  return (
    <>
      <ButtonRow style={styles.tiles}>
        <StatTile
          label="Active members"
          value={formatNumber(activeCount)}
          chip={{
            label: `+${formatNumber(newCount)} this month`,
            tone: newCount > 0 ? 'success' : 'neutral',
          }}
          onPress={() => openMembers('active')}
        />
        <StatTile
          label="Renewal rate"
          value={renewalRate === null ? '–' : `${Math.round(renewalRate * 100)}%`}
          chip={{
            label: `${formatNumber(graceCount)} in grace`,
            tone: graceCount > 0 ? 'warning' : 'neutral',
          }}
          onPress={() => openMembers('grace')}
        />
      </ButtonRow>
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

const styles = StyleSheet.create({
  tiles: {gap: spacing.md},
});
