import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';

import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useListStaffTiersQuery} from '../../../services/api';
import {formatDues} from '../../../utils/membership';
import {formatCount, joinWithDot} from '../../../utils/text';

export default function TierListScreen({navigation}) {
  const tiersQuery = useListStaffTiersQuery();
  const hasTiers = tiersQuery.data?.items.length > 0;
  const createAction = {
    label: 'Create a tier',
    onPress: () => navigation.navigate('StaffTierForm'),
  };

  function renderTier(tier) {
    return (
      <ListRow
        key={tier.id}
        title={tier.name}
        subtitle={joinWithDot(formatDues(tier), formatCount(tier.benefits.length, 'benefit'))}
        icon={RectangleStackIcon}
        tone={tier.priceCents === null ? 'neutral' : 'accent'}
        onPress={() => navigation.navigate('StaffTierForm', {tierId: tier.id})}
      />
    );
  }

  return (
    <Screen
      title="Tiers and benefits"
      footer={hasTiers && <Button icon={PlusIcon} {...createAction} />}>
      <QueryBoundary query={tiersQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({items}) =>
          hasTiers ? (
            <ScrollContent onRefresh={tiersQuery.refetch}>
              <RowGroup>{items.map(renderTier)}</RowGroup>
            </ScrollContent>
          ) : (
            <EmptyState
              icon={RectangleStackIcon}
              title="No tiers yet"
              message="A tier sets what a year of membership costs and what members get."
              action={createAction}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
