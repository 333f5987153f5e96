import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ProfileSkeleton from '../../../components/skeletons/ProfileSkeleton';
import {useGetProfileQuery} from '../../../services/api';
import {hasBlockingError} from '../../../utils/errors';
import AboutCard from '../AboutCard';
import ContactDetails from '../ContactDetails';
import PersonHeader from '../PersonHeader';
import PersonMenu from '../PersonMenu';
import ProfileActions from './ProfileActions';

export default function ProfileScreen({route}) {
  const profileQuery = useGetProfileQuery({userId: route.params.userId});
  const loadedProfile = hasBlockingError(profileQuery) ? undefined : profileQuery.currentData;

  return (
    <Screen
      title="Profile"
      header={
        loadedProfile && (
          <PersonHeader person={loadedProfile} right={<PersonMenu person={loadedProfile} />}>
            <ProfileActions profile={loadedProfile} />
          </PersonHeader>
        )
      }>
      <QueryBoundary query={profileQuery} skeleton={<ProfileSkeleton />}>
        {profile => (
          <ScrollContent onRefresh={profileQuery.refetch}>
            <AboutCard person={profile} />
            <ContactDetails person={profile} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
