import {useState} from 'react';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import ActionSheet from '../../../components/sheets/ActionSheet';
import {useSearchText} from '../../../hooks/useSearchText';
import {useListMembersInfiniteQuery} from '../../../services/api';
import {useCsvExport} from '../common/useCsvExport';
import MemberRow from './MemberRow';

const STATUS_OPTIONS = [
  {value: null, label: 'All'},
  {value: 'active', label: 'Active'},
  {value: 'renewal_due', label: 'Renewal due'},
  {value: 'grace', label: 'In grace'},
  {value: 'expired', label: 'Expired'},
  {value: 'pending', label: 'Pending'},
  {value: 'non_member', label: 'Non-members'},
  {value: 'staff', label: 'Staff'},
  {value: 'suspended', label: 'Suspended'},
];
const EXPIRY_FILTERS = ['renewal_due', 'grace', 'expired'];

export default function MemberListScreen({navigation, route}) {
  const {text, setText, query} = useSearchText();
  const [status, setStatus] = useState(route.params?.status ?? null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const membersQuery = useListMembersInfiniteQuery({query, status});
  const [exportMembers, isExporting] = useCsvExport('/staff/members.csv');

  function clearFilters() {
    setText('');
    setStatus(null);
  }

  return (
    <Screen
      title="Members"
      headerRight={
        <IconButton
          icon={EllipsisHorizontalIcon}
          label="Import or export"
          isBusy={isExporting}
          onPress={() => setIsMenuVisible(true)}
        />
      }
      headerContent={
        <SearchField
          placeholder="Search name, email or number"
          value={text}
          onChangeText={setText}
        />
      }
      footer={
        <Button
          label="Add a member"
          icon={PlusIcon}
          onPress={() => navigation.navigate('StaffMemberForm')}
        />
      }>
      <PagedList
        query={membersQuery}
        header={
          <FilterChips
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={member => (
          <MemberRow
            member={member}
            showsExpiryDate={EXPIRY_FILTERS.includes(status)}
            onPress={() => navigation.navigate('StaffMember', {userId: member.id})}
          />
        )}
        emptyState={
          <EmptyState
            icon={UsersIcon}
            title="No one matches"
            message="Try another spelling or another status."
            action={{label: 'Show everyone', onPress: clearFilters}}
          />
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Import or export"
        actions={[
          {
            label: 'Import members',
            icon: ArrowDownTrayIcon,
            onPress: () => navigation.navigate('ImportMembers'),
          },
          {label: 'Export all as CSV', icon: ArrowUpTrayIcon, onPress: exportMembers},
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
