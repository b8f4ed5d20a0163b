import * as v from 'valibot';

import { checkMaxLength, checkMinLength, singleLineText } from './textFields';

export const MIN_PASSWORD_LENGTH = 10;

export const usernameSchema = v.pipe(
  singleLineText,
  v.nonEmpty('Enter a username.'),
  v.regex(/^\S*$/, 'A username has no spaces.'),
  checkMaxLength(40),
);
const partnerCodeSchema = v.pipe(singleLineText, v.nonEmpty('Enter your partner code.'));
const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty('Enter your password.'));
const newPasswordSchema = v.pipe(
  v.string(),
  checkMinLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  checkMaxLength(128),
);

export const SIGN_IN_FORM_SCHEMA = v.object({
  partner_code: partnerCodeSchema,
  username: usernameSchema,
  current_password: currentPasswordSchema,
});

export const ACTIVATION_FORM_SCHEMA = v.object({
  partner_code: partnerCodeSchema,
  username: usernameSchema,
  invitation_code: v.pipe(singleLineText, v.nonEmpty('Enter the code from your email.')),
  new_password: newPasswordSchema,
});

export const PASSWORD_FORM_SCHEMA = v.object({
  current_password: currentPasswordSchema,
  new_password: newPasswordSchema,
});
