import {useNavigation} from '@react-navigation/native';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';

import EmptyState from '../../../components/feedback/EmptyState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import {useListStaffTiersQuery} from '../../../services/api';
import FormSkeleton from '../common/FormSkeleton';

/** Renders the screen `children(tiers)` once a tier exists, and until then one with `title`. */
export default function TierBoundary({title, children}) {
  const navigation = useNavigation();
  const tiersQuery = useListStaffTiersQuery();

  if (tiersQuery.data?.items.length > 0) {
    return children(tiersQuery.data.items);
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={tiersQuery} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            icon={RectangleStackIcon}
            title="Create a tier first"
            message="Every membership belongs to a tier, which sets its dues and benefits."
            action={{label: 'Create a tier', onPress: () => navigation.navigate('StaffTierForm')}}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
