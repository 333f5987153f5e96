import {useState} from 'react';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';

import IconButton from '../../components/buttons/IconButton';
import FormScreen from '../../components/form/FormScreen';
import FormTermsCheckbox from '../../components/form/FormTermsCheckbox';
import Card from '../../components/layout/Card';
import SignOutSheet from '../../components/sheets/SignOutSheet';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSignOut} from '../../hooks/useSignOut';
import {useGetOrganizationQuery, useUpdateProfileMutation} from '../../services/api';
import {termsSchema} from '../../utils/accountSchemas';
import ProfileFields from './ProfileFields';
import {getProfileValues, profileSchema} from './profileForm';

const setupSchema = profileSchema.shape({acceptsTerms: termsSchema});

export default function ProfileSetupScreen() {
  const user = useCurrentUser();
  const {data: organization} = useGetOrganizationQuery();
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <FormScreen
      variant="large"
      overline="For your business card"
      title="Your profile"
      headerRight={<LeaveSetupButton />}
      submitLabel="Continue"
      initialValues={{...getProfileValues(user), acceptsTerms: user.hasAcceptedTerms}}
      validationSchema={setupSchema}
      onSubmit={profileUpdate => updateProfile({profileUpdate}).unwrap()}>
      {!user.hasAcceptedTerms && (
        <Card>
          <FormTermsCheckbox organization={organization} />
        </Card>
      )}
      <ProfileFields />
    </FormScreen>
  );
}

function LeaveSetupButton() {
  const {unsentCount, signOut} = useSignOut();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={ArrowRightStartOnRectangleIcon}
        label="Sign out"
        onPress={() => setIsSheetVisible(true)}
      />
      <SignOutSheet
        isVisible={isSheetVisible}
        message="What you entered here won’t be saved. You can finish your profile next time."
        unsentCount={unsentCount}
        onSignOut={signOut}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
