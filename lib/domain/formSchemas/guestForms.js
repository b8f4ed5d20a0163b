import * as v from 'valibot';

import { formatPhone, parsePhoneInput } from '../phone';
import {
  checkMaxLength,
  checkMinLength,
  createCountSchema,
  createNameSchema,
  createOptionalTextSchema,
  singleLineText,
} from './textFields';

export const MAX_PARTY_SIZE = 50;
export const MAX_REJECT_REASON_LENGTH = 200;

const PHONE_MESSAGE_BY_PROBLEM = {
  missing_country: 'Add the country code, such as +44 or +1.',
  not_a_number: 'Enter one phone number, without letters or an extension.',
  too_long: 'This number is too long. Check the digits and the country code.',
  too_short: 'This number is too short. Check the digits and the country code.',
  unknown_country: 'No country has this code. Check the digits after the +.',
  wrong_length: 'This number has a digit too many or too few. Check it.',
};

function createPhoneSchema(regionCode, storedPhone) {
  function parseField(text) {
    if (!text) return { phone: null };
    if (storedPhone && text === formatPhone(storedPhone)) return { phone: storedPhone };
    return parsePhoneInput(text, regionCode);
  }

  return v.pipe(
    singleLineText,
    v.transform(parseField),
    v.check(
      ({ problem }) => !problem,
      ({ input }) => PHONE_MESSAGE_BY_PROBLEM[input.problem],
    ),
    v.transform(({ phone }) => phone),
  );
}

/**
 * A phone number without a country code is read in `regionCode`. `storedPhone` always passes, because the
 * server accepts numbers that this schema refuses.
 */
export function createGuestFormSchema(regionCode, storedPhone = null) {
  return v.object({
    full_name: createNameSchema('Enter the guest’s name.'),
    phone: createPhoneSchema(regionCode, storedPhone),
    party_size: createCountSchema(MAX_PARTY_SIZE),
    booking_ref: createOptionalTextSchema(32),
    remark: createOptionalTextSchema(200),
  });
}

export const REJECT_FORM_SCHEMA = v.object({
  reject_reason: v.pipe(
    singleLineText,
    checkMinLength(3, 'Choose a reason, or type at least 3 characters.'),
    checkMaxLength(MAX_REJECT_REASON_LENGTH),
  ),
});
