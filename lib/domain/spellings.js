import { romanizeName } from './romanization';
import { createReplacer, normalizeWords } from './textMatching';

// Any character outside the Unicode blocks of Latin letters, their accents and punctuation.
const NON_LATIN_PATTERN = /[^\s -\u036F\u1E00-\u1EFF\u2000-\u206F]/;
const UMLAUT_PATTERN = /[äöüåø]|\u0308|\u030A/i;

const replaceUmlauts = createReplacer({ ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' });

/** "Müller" becomes "mueller", as in passports and booking systems that take only ASCII. */
export function expandUmlauts(text) {
  return replaceUmlauts(text.normalize('NFC').toLowerCase());
}

export function listLatinWords(name) {
  return normalizeWords(NON_LATIN_PATTERN.test(name) ? romanizeName(name) : name);
}

/** Returns the other way to type `name` on a Latin keyboard, besides omitting its accents, or null. */
export function getAlternateSpelling(name) {
  if (NON_LATIN_PATTERN.test(name)) return romanizeName(name);
  return UMLAUT_PATTERN.test(name) ? expandUmlauts(name) : null;
}
