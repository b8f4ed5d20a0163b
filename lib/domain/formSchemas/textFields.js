// The parts that form schemas share. Each parses typed text into the value that the API takes.
import * as v from 'valibot';

import { convertToAsciiDigits } from '../digits';
import { cleanMultilineText, cleanSingleLineText } from '../textCleaning';

export function countCodePoints(text) {
  return [...text].length;
}

export function checkMinLength(minLength, message) {
  return v.check((text) => countCodePoints(text) >= minLength, message);
}

export function checkMaxLength(maxLength) {
  return v.check((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const multilineText = v.pipe(v.string(), v.transform(cleanMultilineText));
export const singleLineText = v.pipe(v.string(), v.transform(cleanSingleLineText));

export function createNameSchema(emptyMessage) {
  return v.pipe(singleLineText, v.nonEmpty(emptyMessage), checkMaxLength(80));
}

export function createOptionalTextSchema(maxLength) {
  return v.pipe(
    singleLineText,
    checkMaxLength(maxLength),
    v.transform((text) => text || null),
  );
}

export function createCountSchema(maximum) {
  const message = `Enter a number from 1 to ${maximum}.`;
  return v.pipe(
    singleLineText,
    v.transform(convertToAsciiDigits),
    v.transform((text) => text.replace(/^([1-9])[,. ](\d{3})$/, '$1$2')),
    v.digits(message),
    v.transform(Number),
    v.minValue(1, message),
    v.maxValue(maximum, message),
  );
}
