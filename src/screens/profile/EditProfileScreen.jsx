import {showToast} from '../../components/feedback/toast';
import FormScreen from '../../components/form/FormScreen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useUpdateProfileMutation} from '../../services/api';
import ProfileFields from './ProfileFields';
import {getProfileValues, profileSchema} from './profileForm';

export default function EditProfileScreen({navigation}) {
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();

  async function submitProfile(profileUpdate) {
    await updateProfile({profileUpdate}).unwrap();
    showToast({message: 'Profile saved'});
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Edit profile"
      submitLabel="Save"
      initialValues={getProfileValues(user)}
      validationSchema={profileSchema}
      onSubmit={submitProfile}>
      <ProfileFields />
    </FormScreen>
  );
}
