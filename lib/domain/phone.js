// The smaller metadata sets accept a mobile number that has a digit too few or too many.
import {
  getCountryCallingCode,
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

import { convertToAsciiDigits } from './digits';

// Contact apps wrap a copied number in invisible direction marks (\p{Cf}).
const SEPARATOR_PATTERN = /^\s*tel:|[\s().[\]/\p{Pd}\p{Cf}]/giu;
const PROBLEM_BY_LENGTH_RESULT = {
  TOO_SHORT: 'too_short',
  TOO_LONG: 'too_long',
  INVALID_LENGTH: 'wrong_length',
  INVALID_COUNTRY: 'unknown_country',
  NOT_A_NUMBER: 'too_short',
};

function compactPhoneInput(text) {
  return convertToAsciiDigits(text.normalize('NFKC')).replace(SEPARATOR_PATTERN, '').replace(/^00/, '+');
}

/**
 * Parses a typed or pasted number, which is in `regionCode` unless it has a country code. Returns `{ phone }`
 * in E.164 form, or `{ problem }`. A number in a range that the metadata lacks passes if its length is possible.
 */
export function parsePhoneInput(text, regionCode) {
  const digits = compactPhoneInput(text);
  if (!/^\+?\d+$/.test(digits)) return { problem: 'not_a_number' };
  const options = isSupportedCountry(regionCode) ? { defaultCountry: regionCode } : {};
  if (!options.defaultCountry && !digits.startsWith('+')) return { problem: 'missing_country' };

  const phoneNumber = parsePhoneNumberFromString(digits, options);
  if (phoneNumber?.isValid()) return { phone: phoneNumber.number };
  if (phoneNumber) {
    if (isValidPhoneNumber(`${phoneNumber.number}0`)) return { problem: 'too_short' };
    if (isValidPhoneNumber(phoneNumber.number.slice(0, -1))) return { problem: 'too_long' };
  }
  const problem = PROBLEM_BY_LENGTH_RESULT[validatePhoneNumberLength(digits, options)];
  return problem ? { problem } : { phone: phoneNumber.number };
}

/** Returns the calling code of `regionCode`, such as '+351', or null. */
export function findCallingCode(regionCode) {
  return isSupportedCountry(regionCode) ? `+${getCountryCallingCode(regionCode)}` : null;
}

export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
