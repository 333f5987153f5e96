import Banner from '../../../components/feedback/Banner';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import DuesHistory from '../../../components/membership/DuesHistory';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useGetMemberQuery} from '../../../services/api';
import {formatDate} from '../../../utils/dates';
import AccessSection from './AccessSection';
import ContactCard from './ContactCard';
import MembershipSection from './MembershipSection';

export default function MemberDetailScreen({route}) {
  const memberQuery = useGetMemberQuery({userId: route.params.userId});

  return (
    <Screen title="Member">
      <QueryBoundary query={memberQuery} skeleton={<ListSkeleton />}>
        {member => (
          <ScrollContent onRefresh={memberQuery.refetch}>
            <ContactCard member={member} />
            {member.suspendedAt && (
              <Banner
                tone="danger"
                title={`Suspended since ${formatDate(member.suspendedAt)}.`}
                message="This person can’t sign in."
              />
            )}
            <MembershipSection member={member} />
            <DuesHistory title="Dues payments" payments={member.payments} />
            <AccessSection member={member} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
