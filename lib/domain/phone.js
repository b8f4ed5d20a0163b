import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { convertToAsciiDigits } from './digits';

// Contact apps wrap a copied number in invisible direction marks (\p{Cf}).
const SEPARATOR_PATTERN = /^\s*tel:|\(0\)|[\s().[\]/\p{Pd}\p{Cf}]/giu;

function compactPhoneInput(text) {
  return convertToAsciiDigits(text.normalize('NFKC')).replace(SEPARATOR_PATTERN, '').replace(/^00/, '+');
}

export function hasCountryCode(text) {
  return compactPhoneInput(text).startsWith('+');
}

/** Parses a typed or pasted international number. Returns it in E.164 form, or null. */
export function parsePhoneInput(text) {
  const phoneNumber = parsePhoneNumberFromString(compactPhoneInput(text), { extract: false });
  return phoneNumber?.isPossible() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
