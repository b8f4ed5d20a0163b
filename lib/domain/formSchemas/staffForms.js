import * as v from 'valibot';

import { usernameSchema } from './accountForms';
import { createNameSchema, trimmedText } from './textFields';

const emailSchema = v.pipe(
  trimmedText,
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address such as name@example.com.'),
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
