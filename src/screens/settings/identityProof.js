import {object, string} from 'yup';

import {verificationCodeSchema} from '../../utils/accountSchemas';

/** The initial values of `IdentityFields`. */
export function getProofValues(user) {
  return {usesCode: !user.hasPassword, currentPassword: '', verificationCode: ''};
}

/** The schema of `IdentityFields`. Add the form's other fields with `shape`. */
export function getProofSchema(user) {
  if (user.isIdentityConfirmed) {
    return object();
  }
  return object({
    currentPassword: string().when('usesCode', {
      is: false,
      then: schema => schema.required('Enter your current password.'),
    }),
    verificationCode: string().when('usesCode', {is: true, then: () => verificationCodeSchema}),
  });
}

/** Converts the form's values to the request's `IdentityProof` fields. */
export function buildIdentityProof({usesCode, currentPassword, verificationCode}) {
  return usesCode ? {verificationCode} : {currentPassword};
}
