import {boolean, object, string} from 'yup';

import {countCodePoints} from './text';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_NAME_LENGTH = 100;
const MAX_PASSWORD_LENGTH = 256;

// yup's own rule rejects internationalized addresses, which the server accepts.
export const emailSchema = string()
  .trim()
  .required('Enter your email address.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter a valid email address.');

export const newPasswordSchema = string()
  .test(
    'min-code-points',
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    (password = '') => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'max-code-points',
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    (password = '') => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
  );

export const verificationCodeSchema = string()
  .required('Enter the code from the email.')
  .length(CODE_LENGTH, `The code has ${CODE_LENGTH} digits.`);

export const codeFormSchema = object({verificationCode: verificationCodeSchema});

export const termsSchema = boolean().isTrue('Agree to the terms to continue.');
