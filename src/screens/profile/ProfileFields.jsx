import {useNavigation} from '@react-navigation/native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import FormSwitch from '../../components/form/FormSwitch';
import FormTagPicker from '../../components/form/FormTagPicker';
import FormTextField from '../../components/form/FormTextField';
import PickerField from '../../components/inputs/PickerField';
import Card from '../../components/layout/Card';
import Section from '../../components/layout/Section';
import RowGroup from '../../components/lists/RowGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useGetOrganizationQuery} from '../../services/api';
import PhotoPicker from './PhotoPicker';
import {MAX_BIO_LENGTH, MAX_INTEREST_COUNT} from './profileForm';

/** The fields that Profile setup and Edit profile share. */
export default function ProfileFields() {
  return (
    <>
      <BusinessCardFields />
      <InterestsSection />
      <ContactSection />
      <PrivacySection />
    </>
  );
}

function BusinessCardFields() {
  return (
    <Card>
      <PhotoPicker />
      <FormTextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        nextName="title"
      />
      <FormTextField
        name="title"
        label="Job title"
        autoCapitalize="words"
        textContentType="jobTitle"
        nextName="company"
      />
      <FormTextField
        name="company"
        label="Company"
        autoCapitalize="words"
        textContentType="organizationName"
        nextName="bio"
      />
      <FormTextField name="bio" label="Bio" multiline characterLimit={MAX_BIO_LENGTH} />
    </Card>
  );
}

function InterestsSection() {
  const interestTags = useGetOrganizationQuery().data?.interestTags ?? [];

  return (
    <Section title="Interests">
      <Card>
        <FormTagPicker
          name="interests"
          suggestions={interestTags}
          canAddTags={interestTags.length === 0}
          addLabel="Add an interest"
          maxCount={MAX_INTEREST_COUNT}
          hint="We recommend events that match these."
        />
      </Card>
    </Section>
  );
}

function ContactSection() {
  const navigation = useNavigation();
  const {email, pendingEmail} = useCurrentUser();

  return (
    <Section title="Contact details">
      <Card>
        <PickerField
          label="Email"
          valueText={email}
          icon={PencilSquareIcon}
          hint={pendingEmail && `Changes to ${pendingEmail} once you verify it.`}
          onPress={() => navigation.navigate(pendingEmail ? 'VerifyEmail' : 'ChangeEmail')}
        />
        <FormTextField
          name="phone"
          label="Phone"
          inputMode="tel"
          autoComplete="tel"
          hint="Staff and anyone who scans or opens your card can see your email and phone."
        />
      </Card>
    </Section>
  );
}

function PrivacySection() {
  const {isMember} = useCurrentUser();

  return (
    <Section title="Privacy">
      <RowGroup>
        <FormSwitch
          name="directoryVisible"
          title="Show me in the directory"
          subtitle={
            isMember
              ? 'Other members can find and message you.'
              : 'Once you’re a member, other members can find and message you.'
          }
        />
        <FormSwitch
          name="sharesContactDetails"
          title="Share details on Connect"
          subtitle="People who add you without your card also see your email and phone."
        />
      </RowGroup>
    </Section>
  );
}
