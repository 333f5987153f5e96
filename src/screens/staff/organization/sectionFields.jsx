import {useFormikContext} from 'formik';

import FormEmailField from '../../../components/form/FormEmailField';
import FormTagPicker from '../../../components/form/FormTagPicker';
import FormTextField from '../../../components/form/FormTextField';
import Text from '../../../components/text/Text';
import FormImageField from '../common/FormImageField';
import FormRegionalSelect from '../common/FormRegionalSelect';

const URL_FIELD_PROPS = {
  placeholder: 'https://',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const MAX_INSTRUCTIONS_LENGTH = 2000;

export function ProfileFields() {
  return (
    <>
      <FormImageField name="logoImageId" noun="logo" shape="square" />
      <FormTextField
        name="name"
        label="Organization name"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormRegionalSelect
        name="timezone"
        optionsName="timeZones"
        label="Time zone"
        hint="Memberships expire at midnight in this time zone."
      />
      <FormRegionalSelect
        name="currency"
        optionsName="currencies"
        label="Currency"
        hint="For new tickets and tiers. Existing prices keep their currency."
      />
    </>
  );
}

export function SupportFields() {
  return (
    <>
      <FormEmailField
        name="supportEmail"
        label="Support email"
        nextName="termsUrl"
        hint="Shown in Settings and at the end of every email."
      />
      <FormTextField
        name="termsUrl"
        label="Terms link"
        nextName="privacyUrl"
        {...URL_FIELD_PROPS}
      />
      <FormTextField
        name="privacyUrl"
        label="Privacy policy link"
        submitsForm
        {...URL_FIELD_PROPS}
      />
    </>
  );
}

export function PaymentFields() {
  return (
    <>
      <Text color="textSecondary">
        Add instructions to take dues by invoice, and tickets at events where you allow it. Each
        payer also gets the amount and a reference.
      </Text>
      <FormTextField
        name="paymentInstructions"
        label="Payment instructions"
        placeholder="Your bank details, or where to send a check"
        multiline
        characterLimit={MAX_INSTRUCTIONS_LENGTH}
      />
    </>
  );
}

export function InterestFields() {
  const {initialValues} = useFormikContext();

  return (
    <>
      <Text color="textSecondary">
        Members choose from this list in their profile. An event with the same tag is recommended to
        them.
      </Text>
      <FormTagPicker
        name="interestTags"
        suggestions={initialValues.interestTags}
        canAddTags
        addLabel="Add an interest"
        maxCount={50}
        hint="Tap an interest to remove it."
      />
    </>
  );
}
