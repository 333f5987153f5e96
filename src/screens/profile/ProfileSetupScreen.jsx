import {Formik} from 'formik';
import {useState} from 'react';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';

import Card from '../../components/Card';
import FormTermsCheckbox from '../../components/form/FormTermsCheckbox';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SignOutSheet from '../../components/SignOutSheet';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useGetOrganizationQuery, useUpdateProfileMutation} from '../../services/api';
import {termsSchema} from '../../utils/accountSchemas';
import {createSubmitHandler} from '../../utils/forms';
import ProfileFields from './ProfileFields';
import {getProfileValues, profileSchema} from './profileForm';
import ProfileFormFooter from './ProfileFormFooter';

const setupSchema = profileSchema.shape({acceptsTerms: termsSchema});

export default function ProfileSetupScreen() {
  const user = useCurrentUser();
  const {data: organization} = useGetOrganizationQuery();
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <Formik
      initialValues={{...getProfileValues(user), acceptsTerms: user.hasAcceptedTerms}}
      validationSchema={setupSchema}
      onSubmit={createSubmitHandler(profileUpdate => updateProfile({profileUpdate}).unwrap())}>
      <Screen
        variant="large"
        overline="For your business card"
        title="Your profile"
        headerRight={<LeaveSetupButton />}
        footer={<ProfileFormFooter submitLabel="Continue" />}>
        <ScrollContent>
          {!user.hasAcceptedTerms && (
            <Card>
              <FormTermsCheckbox organization={organization} />
            </Card>
          )}
          <ProfileFields />
        </ScrollContent>
      </Screen>
    </Formik>
  );
}

function LeaveSetupButton() {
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
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
