import * as v from 'valibot';

import { hasCountryCode, parsePhoneInput } from '../phone';
import {
  checkMaxLength,
  checkMinLength,
  createCountSchema,
  createNameSchema,
  createOptionalTextSchema,
  trimmedText,
} from './textFields';

export const MAX_PARTY_SIZE = 50;
export const MAX_REJECT_REASON_LENGTH = 200;
export const MAX_REMARK_LENGTH = 200;

export const GUEST_FORM_SCHEMA = v.object({
  full_name: createNameSchema('Enter the guest’s name.'),
  phone: v.pipe(
    trimmedText,
    v.check((text) => !text || hasCountryCode(text), 'Add the country code, such as +44 or +1.'),
    v.check(
      (text) => !text || parsePhoneInput(text) !== null,
      'This isn’t a full phone number. Check the digits.',
    ),
    v.transform(parsePhoneInput),
  ),
  party_size: createCountSchema(MAX_PARTY_SIZE),
  booking_ref: createOptionalTextSchema(32),
  remark: createOptionalTextSchema(MAX_REMARK_LENGTH),
});

export const REJECT_FORM_SCHEMA = v.object({
  reject_reason: v.pipe(
    trimmedText,
    checkMinLength(3, 'Choose a reason, or type at least 3 characters.'),
    checkMaxLength(MAX_REJECT_REASON_LENGTH),
  ),
});
