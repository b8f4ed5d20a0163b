// One schema per input. Each parses typed text into the value that the API takes.
import * as v from 'valibot';

import { convertToAsciiDigits } from './digits';
import { hasCountryCode, parsePhoneInput } from './phone';
import { parseTimeInput } from './timeInput';

export const MAX_PARTY_SIZE = 50;
export const MAX_REJECT_REASON_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MIN_PASSWORD_LENGTH = 10;

export function countCodePoints(text) {
  return [...text].length;
}

function checkMinLength(minLength, message) {
  return v.check((text) => countCodePoints(text) >= minLength, message);
}

function checkMaxLength(maxLength) {
  return v.check((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

const trimmedText = v.pipe(v.string(), v.trim());
const singleLineText = v.pipe(
  trimmedText,
  v.transform((text) => text.replace(/\s+/g, ' ')),
);

function createNameSchema(emptyMessage) {
  return v.pipe(singleLineText, v.nonEmpty(emptyMessage), checkMaxLength(80));
}

function createOptionalTextSchema(maxLength) {
  return v.pipe(
    singleLineText,
    checkMaxLength(maxLength),
    v.transform((text) => text || null),
  );
}

function createCountSchema(maximum) {
  const message = `Enter a number from 1 to ${maximum}.`;
  return v.pipe(
    trimmedText,
    v.transform(convertToAsciiDigits),
    v.transform((text) => text.replace(/^([1-9])[,. ](\d{3})$/, '$1$2')),
    v.digits(message),
    v.transform(Number),
    v.minValue(1, message),
    v.maxValue(maximum, message),
  );
}

export const FIELD_SCHEMAS = {
  name: createNameSchema('Enter a name for the tour.'),
  tour_date: v.string(),
  departure_time: v.pipe(v.string(), v.transform(parseTimeInput), v.string('Enter a time such as 08:30.')),
  meeting_point: createOptionalTextSchema(120),
  capacity: createCountSchema(1000),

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
  reject_reason: v.pipe(
    trimmedText,
    checkMinLength(3, 'Choose a reason, or type at least 3 characters.'),
    checkMaxLength(MAX_REJECT_REASON_LENGTH),
  ),

  confirmation: v.pipe(trimmedText, v.toUpperCase(), v.value('CLOSE', 'Type the word CLOSE to confirm.')),
  guest_id: v.nullable(v.string()),
  new_status: v.nullable(v.string()),
  text: v.pipe(
    trimmedText,
    checkMinLength(10, 'Say what happened in at least 10 characters.'),
    checkMaxLength(MAX_NOTE_LENGTH),
  ),

  partner_code: v.pipe(trimmedText, v.nonEmpty('Enter your partner code.')),
  username: v.pipe(
    trimmedText,
    v.nonEmpty('Enter a username.'),
    v.regex(/^\S*$/, 'A username has no spaces.'),
    checkMaxLength(40),
  ),
  display_name: createNameSchema('Enter their name.'),
  email: v.pipe(
    trimmedText,
    v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address such as name@example.com.'),
  ),
  role: v.picklist(['guide', 'supervisor']),
  invitation_code: v.pipe(trimmedText, v.nonEmpty('Enter the code from your email.')),
  current_password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
  new_password: v.pipe(
    v.string(),
    checkMinLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    checkMaxLength(128),
  ),
};

function allowEmptyText(schema) {
  return v.lazy((text) => (text === '' ? v.string() : schema));
}

/** Fields in `optionalFieldNames` may stay empty, even when their schema requires a value. */
export function createFormSchema(fieldNames, optionalFieldNames = []) {
  const getSchema = (name) =>
    optionalFieldNames.includes(name) ? allowEmptyText(FIELD_SCHEMAS[name]) : FIELD_SCHEMAS[name];
  return v.object(Object.fromEntries(fieldNames.map((name) => [name, getSchema(name)])));
}

export function isFieldValid(fieldName, text) {
  return v.is(FIELD_SCHEMAS[fieldName], text);
}
