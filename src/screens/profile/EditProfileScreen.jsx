import {Formik} from 'formik';

import DiscardEditsGuard from '../../components/form/DiscardEditsGuard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {showToast} from '../../components/toast';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useUpdateProfileMutation} from '../../services/api';
import {createSubmitHandler} from '../../utils/forms';
import ProfileFields from './ProfileFields';
import {getProfileValues, profileSchema} from './profileForm';
import ProfileFormFooter from './ProfileFormFooter';

export default function EditProfileScreen({navigation}) {
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();

  const submitProfile = createSubmitHandler(async profileUpdate => {
    await updateProfile({profileUpdate}).unwrap();
    showToast({message: 'Profile saved'});
    navigation.goBack();
  });

  return (
    <Formik
      initialValues={getProfileValues(user)}
      validationSchema={profileSchema}
      onSubmit={submitProfile}>
      <Screen
        title="Edit profile"
        offlineMessage="Connect to save changes"
        footer={<ProfileFormFooter submitLabel="Save" />}>
        <ScrollContent>
          <ProfileFields />
        </ScrollContent>
        <DiscardEditsGuard />
      </Screen>
    </Formik>
  );
}
