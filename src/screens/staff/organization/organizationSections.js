import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import BuildingLibraryIcon from 'react-native-heroicons/outline/BuildingLibraryIcon';
import LifebuoyIcon from 'react-native-heroicons/outline/LifebuoyIcon';
import TagIcon from 'react-native-heroicons/outline/TagIcon';
import {array, object, string} from 'yup';

import {emailSchema} from '../../../utils/accountSchemas';
import {createTextSchema} from '../../../utils/forms';
import {formatTag, joinWithDot} from '../../../utils/text';
import {formatTimeZoneName} from '../common/times';
import {
  InterestFields,
  MAX_INSTRUCTIONS_LENGTH,
  PaymentFields,
  ProfileFields,
  SupportFields,
} from './sectionFields';

const webUrlSchema = createTextSchema(2000)
  .nullable()
  .matches(/^https?:\/\/\S+$/i, 'Enter a link that starts with https:// or http://.');

/** Each section is one form, which edits the settings that its `validationSchema` names. */
export const ORGANIZATION_SECTIONS = {
  profile: {
    title: 'Name and region',
    icon: BuildingLibraryIcon,
    Fields: ProfileFields,
    validationSchema: object({
      name: createTextSchema(100).required('Enter your organization’s name.'),
      logoImageId: string().nullable(),
      timezone: string(),
      currency: string(),
    }),
    getSummary: settings => joinWithDot(formatTimeZoneName(settings.timezone), settings.currency),
  },
  support: {
    title: 'Support and legal',
    icon: LifebuoyIcon,
    Fields: SupportFields,
    validationSchema: object({
      supportEmail: emailSchema.notRequired(),
      termsUrl: webUrlSchema,
      privacyUrl: webUrlSchema,
    }),
    getSummary: settings => settings.supportEmail ?? 'No support address yet',
  },
  payments: {
    title: 'Payment by invoice',
    icon: BanknotesIcon,
    Fields: PaymentFields,
    validationSchema: object({
      paymentInstructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH).nullable(),
    }),
    getSummary: settings => settings.paymentInstructions ?? 'Off until you add instructions',
  },
  interests: {
    title: 'Interests',
    icon: TagIcon,
    Fields: InterestFields,
    validationSchema: object({interestTags: array()}),
    getSummary: settings => settings.interestTags.map(formatTag).join(', ') || 'None yet',
  },
};
