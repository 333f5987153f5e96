import {object} from 'yup';

import {MAX_NAME_LENGTH} from '../../utils/accountSchemas';
import {createTextSchema} from '../../utils/forms';

export const MAX_BIO_LENGTH = 500;
export const MAX_INTEREST_COUNT = 50;

export const profileSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).required('Enter your name.'),
  title: createTextSchema(200),
  company: createTextSchema(200),
  bio: createTextSchema(MAX_BIO_LENGTH),
  phone: createTextSchema(40),
});

/** @param {import('../../services/api/generated/schema').Account} user */
export function getProfileValues(user) {
  return {
    name: user.name,
    title: user.title ?? '',
    company: user.company ?? '',
    bio: user.bio ?? '',
    phone: user.phone ?? '',
    interests: user.interests,
    directoryVisible: user.directoryVisible,
    sharesContactDetails: user.sharesContactDetails,
  };
}
