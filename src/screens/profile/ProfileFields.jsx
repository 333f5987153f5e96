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
import {formatEmail} from '../../utils/text';
import PhotoPicker from './PhotoPicker';
import {MAX_BIO_LENGTH, MAX_INTEREST_COUNT} from './profileForm';

/** The fields of Profile setup and Edit profile. What a new user must not miss comes first. */
export default function ProfileFields() {
  return (
    <>
      <BusinessCardFields />
      <DirectorySwitch />
      <AboutSection />
      <ContactSection />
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
      />
    </Card>
  );
}

function DirectorySwitch() {
  const {isMember} = useCurrentUser();

  return (
    <RowGroup>
      <FormSwitch
        name="directoryVisible"
        title="Show me in the directory"
        subtitle={
          isMember
            ? 'Members can find and message you.'
            : 'Once you join, members can find and message you.'
        }
      />
    </RowGroup>
  );
}

function AboutSection() {
  const interestTags = useGetOrganizationQuery().data?.interestTags ?? [];

  return (
    <Section title="About you">
      <Card>
        <FormTagPicker
          name="interests"
          label="Interests"
          suggestions={interestTags}
          canAddTags={interestTags.length === 0}
          addLabel="Add an interest"
          maxCount={MAX_INTEREST_COUNT}
          hint="We recommend events that match these."
        />
        <FormTextField name="bio" label="Bio" multiline characterLimit={MAX_BIO_LENGTH} />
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
          valueText={formatEmail(email)}
          icon={PencilSquareIcon}
          hint={pendingEmail && `Changes to ${formatEmail(pendingEmail)} once you verify it.`}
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
      <RowGroup>
        <FormSwitch
          name="sharesContactDetails"
          title="Share details on Connect"
          subtitle="People who add you without your card also see your email and phone."
        />
      </RowGroup>
    </Section>
  );
}
