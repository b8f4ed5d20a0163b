import * as v from 'valibot';

import { usernameSchema } from './accountForms';
import { createNameSchema, singleLineText } from './textFields';

const emailSchema = v.pipe(
  singleLineText,
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address such as name@example.com.'),
  v.regex(/[^.,;]$/, 'Remove the dot or comma at the end of the address.'),
);

export const STAFF_FORM_SCHEMA = v.object({
  display_name: createNameSchema('Enter their name.'),
  username: usernameSchema,
  email: emailSchema,
  role: v.picklist(['guide', 'supervisor']),
});

/** For an account made by the administrator's CLI, which has no email address and may keep none. */
export const STAFF_WITHOUT_EMAIL_FORM_SCHEMA = v.object({
  ...STAFF_FORM_SCHEMA.entries,
  email: v.lazy((text) => (text === '' ? v.string() : emailSchema)),
});
