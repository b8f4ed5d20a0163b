import { convertToAsciiDigits } from './digits';

// Unicode decomposition leaves these letters unchanged.
const LETTER_REPLACEMENTS = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  // Arabic and Persian keyboards type different forms of kaf and yeh.
  '\u06A9': '\u0643',
  '\u06CC': '\u064A',
  '\u0649': '\u064A',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
// Unicode classifies two apostrophes (U+02BB, U+02BC) and the Arabic elongation mark (U+0640) as letters.
const IGNORED_CHARACTER_PATTERN = /[\p{M}\u02BB\u02BC\u0640]/gu;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const CHARACTER_WITH_MARKS_PATTERN = /[^]\p{M}*/gu;
const CASELESS_LETTER_PATTERN = /\p{Lo}/u;
const MIN_INFIX_LENGTH = 3;

/** Splits text into words without case, accents or punctuation. */
export function normalizeWords(text) {
  const normalizedText = convertToAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** A short term matches only at the start of a word, except in caseless scripts, which may lack spaces. */
export function buildTerm(text) {
  return { text, isInfixAllowed: text.length >= MIN_INFIX_LENGTH || CASELESS_LETTER_PATTERN.test(text) };
}

export function buildTextIndex(text) {
  const words = normalizeWords(text);
  const wordOffsets = [];
  let compactText = '';
  for (const word of words) {
    wordOffsets.push(compactText.length);
    compactText += word;
  }
  return { words, wordOffsets, compactText };
}

/**
 * Returns the offset of `term` in `compactText`, or -1.
 * A match at the start of a word may span words, so "obrien" finds "O'Brien".
 */
export function findTermOffset({ words, wordOffsets, compactText }, term) {
  if (!compactText.includes(term.text)) return -1;

  const prefixOffset = wordOffsets.find((offset) => compactText.startsWith(term.text, offset));
  if (prefixOffset !== undefined) return prefixOffset;

  const wordIndex = term.isInfixAllowed ? words.findIndex((word) => word.includes(term.text)) : -1;
  return wordIndex === -1 ? -1 : wordOffsets[wordIndex] + words[wordIndex].indexOf(term.text);
}

/** Splits the original text into consecutive `{ text, isMatch }` segments. */
export function splitByMatches(text, terms) {
  const textIndex = buildTextIndex(text);
  const ranges = terms
    .map((term) => ({ start: findTermOffset(textIndex, term), length: term.text.length }))
    .filter((range) => range.start !== -1);
  if (ranges.length === 0) return [{ text, isMatch: false }];

  const segments = [];
  let offset = 0;
  for (const character of text.match(CHARACTER_WITH_MARKS_PATTERN)) {
    const nextOffset = offset + normalizeWords(character).join('').length;
    const isMatch = ranges.some(({ start, length }) => start < nextOffset && offset < start + length);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    offset = nextOffset;
  }
  return segments;
}
