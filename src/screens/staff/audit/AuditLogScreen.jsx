import {useState} from 'react';
import ClipboardDocumentListIcon from 'react-native-heroicons/outline/ClipboardDocumentListIcon';

import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import {useListAuditEntriesInfiniteQuery} from '../../../services/api';
import AuditEntryRow from './AuditEntryRow';

const CATEGORY_OPTIONS = [
  {value: null, label: 'All'},
  {value: 'money', label: 'Money'},
  {value: 'membership', label: 'Memberships'},
  {value: 'role', label: 'Roles'},
  {value: 'moderation', label: 'Moderation'},
  {value: 'event', label: 'Events'},
];

export default function AuditLogScreen({navigation}) {
  const [category, setCategory] = useState(null);
  const entriesQuery = useListAuditEntriesInfiniteQuery({category});
  const emptyAction = category
    ? {label: 'Show all', onPress: () => setCategory(null)}
    : {label: 'Open members', onPress: () => navigation.navigate('StaffMembers')};

  return (
    <Screen title="Audit log">
      <PagedList
        query={entriesQuery}
        header={
          <FilterChips
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        }
        renderItem={entry => <AuditEntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={ClipboardDocumentListIcon}
            title="Nothing recorded yet"
            message="Staff changes to money, memberships and roles appear here."
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
