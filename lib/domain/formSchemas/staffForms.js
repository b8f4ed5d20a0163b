import * as v from 'valibot';

import { usernameSchema } from './accountForms';
import { createNameSchema, singleLineText } from './textFields';

// The transforms give the form that the server stores, so that a sent value equals the saved one.
const storedUsernameSchema = v.pipe(usernameSchema, v.toLowerCase(), v.normalize('NFC'));
const emailSchema = v.pipe(
  singleLineText,
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address such as name@example.com.'),
  v.regex(/[^.,;]$/, 'Remove the dot or comma at the end of the address.'),
  v.transform((email) => email.replace(/@.*/, (domain) => domain.toLowerCase())),
);

export const STAFF_FORM_SCHEMA = v.object({
  display_name: createNameSchema('Enter their name.'),
  username: storedUsernameSchema,
  email: emailSchema,
  role: v.picklist(['guide', 'supervisor']),
});

/** For an account made by the administrator's CLI, which has no email address and may keep none. */
export const STAFF_WITHOUT_EMAIL_FORM_SCHEMA = v.object({
  ...STAFF_FORM_SCHEMA.entries,
  email: v.lazy((text) => (text === '' ? v.string() : emailSchema)),
});
