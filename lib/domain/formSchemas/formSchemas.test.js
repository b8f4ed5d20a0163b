import * as v from 'valibot';

import inputLimits from '../../../tests/cases/input-limits.json';
import { PASSWORD_FORM_SCHEMA } from './accountForms';
import { createGuestFormSchema, REJECT_FORM_SCHEMA } from './guestForms';
import { CLOSE_FORM_SCHEMA, NOTE_FORM_SCHEMA } from './manifestForms';
import { STAFF_FORM_SCHEMA, STAFF_WITHOUT_EMAIL_FORM_SCHEMA } from './staffForms';
import { TOUR_FORM_SCHEMA } from './tourForm';

// One code point, and two UTF-16 code units.
const ASTRAL_LETTER = '𠮷';
const FIELD_SCHEMAS = v.entriesFromObjects([
  TOUR_FORM_SCHEMA,
  createGuestFormSchema('PT'),
  REJECT_FORM_SCHEMA,
  CLOSE_FORM_SCHEMA,
  NOTE_FORM_SCHEMA,
  STAFF_FORM_SCHEMA,
  PASSWORD_FORM_SCHEMA,
]);
const FORM_FIELD_BY_API_FIELD = { password: 'new_password' };

const textLimits = inputLimits.text_lengths.map((limit) => ({
  ...limit,
  field: FORM_FIELD_BY_API_FIELD[limit.field] ?? limit.field,
}));

describe.each(textLimits)('$field', ({ field, min_length, max_length }) => {
  it.each([min_length, max_length])('accepts %i code points', (length) => {
    expect(v.is(FIELD_SCHEMAS[field], ASTRAL_LETTER.repeat(length))).toBe(true);
  });

  it('refuses one code point above the maximum', () => {
    expect(v.is(FIELD_SCHEMAS[field], 'a'.repeat(max_length + 1))).toBe(false);
  });
});

it.each(textLimits.filter((limit) => limit.min_length > 0))(
  '$field refuses one code point below $min_length',
  ({ field, min_length }) => {
    expect(v.is(FIELD_SCHEMAS[field], ASTRAL_LETTER.repeat(min_length - 1))).toBe(false);
  },
);

describe.each(inputLimits.integer_ranges)('$field', ({ field, minimum, maximum }) => {
  it.each([minimum, maximum])('accepts %i', (value) => {
    expect(v.parse(FIELD_SCHEMAS[field], String(value))).toBe(value);
  });

  it.each([minimum - 1, maximum + 1, '', '-1', '1.5', '1e1', 'two'])('refuses %j', (value) => {
    expect(v.is(FIELD_SCHEMAS[field], String(value))).toBe(false);
  });
});

it.each([
  ['full_name', '  Ana \n de  la Cruz ', 'Ana de la Cruz'],
  ['meeting_point', '   ', null],
  ['booking_ref', '', null],
  ['capacity', '1,000', 1000],
  ['party_size', '١٢', 12],
  ['departure_time', '8:30 pm', '20:30'],
  ['booking_ref', 'K7M\u200B4QX\n', 'K7M4QX'],
  ['username', '\u202Amarta\u202C', 'marta'],
  ['phone', '', null],
  ['phone', '912 345 678', '+351912345678'],
  ['phone', '0044 7700 900412', '+447700900412'],
  ['confirmation', ' close ', 'CLOSE'],
  ['new_password', ' spaces are kept ', ' spaces are kept '],
])('parses the %s %j as %j', (fieldName, text, expectedValue) => {
  expect(v.parse(FIELD_SCHEMAS[fieldName], text)).toBe(expectedValue);
});

it.each([
  ['full_name', '   ', 'Enter the guest’s name.'],
  ['reject_reason', ' no ', 'Choose a reason, or type at least 3 characters.'],
  ['departure_time', '25:00', 'Enter a time such as 08:30.'],
  ['full_name', '\u200B\u3164', 'Enter the guest’s name.'],
  ['phone', '+44 7911 12345', 'This number is too short. Check the digits and the country code.'],
  ['phone', '+44 7911 1234567', 'This number is too long. Check the digits and the country code.'],
  ['email', 'kim@example.com.', 'Remove the dot or comma at the end of the address.'],
  ['confirmation', 'closed', 'Type the word CLOSE to confirm.'],
  ['username', 'marta reis', 'A username has no spaces.'],
  ['email', 'marta@example', 'Enter an address such as name@example.com.'],
])('explains why the %s %j is invalid', (fieldName, text, expectedMessage) => {
  expect(v.safeParse(FIELD_SCHEMAS[fieldName], text).issues[0].message).toBe(expectedMessage);
});

describe('STAFF_WITHOUT_EMAIL_FORM_SCHEMA', () => {
  it('accepts an empty email', () => {
    expect(v.is(STAFF_WITHOUT_EMAIL_FORM_SCHEMA.entries.email, '')).toBe(true);
  });

  it('validates an email that has text', () => {
    expect(v.is(STAFF_WITHOUT_EMAIL_FORM_SCHEMA.entries.email, 'marta')).toBe(false);
  });
});
