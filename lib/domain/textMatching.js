import { convertToAsciiDigits } from './digits';

/** Returns a function that replaces each key of `replacements` with its value. Earlier keys take precedence. */
export function createReplacer(replacements) {
  const pattern = new RegExp(Object.keys(replacements).join('|'), 'g');
  return (text) => text.replace(pattern, (match) => replacements[match]);
}

// Unicode decomposition leaves these letters unchanged.
const replaceSpecialLetters = createReplacer({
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
});
// Unicode classifies two apostrophes (U+02BB, U+02BC) and the Arabic elongation mark (U+0640) as letters.
const IGNORED_CHARACTER_PATTERN = /[\p{M}\u02BB\u02BC\u0640]/gu;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const ASCII_WORD_PATTERN = /[a-z0-9]+/g;
const ASCII_TEXT_PATTERN = /^[ -~]*$/;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const CASELESS_LETTER_PATTERN = /\p{Lo}/u;
const MIN_INFIX_LENGTH = 3;

export function isAscii(text) {
  return ASCII_TEXT_PATTERN.test(text);
}

export function convertToKatakana(text) {
  return text.replace(HIRAGANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));
}

/** Splits text into words without case, accents or punctuation. */
export function normalizeWords(text) {
  if (isAscii(text)) return text.toLowerCase().match(ASCII_WORD_PATTERN) ?? [];

  const normalizedText = convertToAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '');
  return convertToKatakana(replaceSpecialLetters(normalizedText)).match(WORD_PATTERN) ?? [];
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
  const prefixOffset = wordOffsets.find((offset) => compactText.startsWith(term.text, offset));
  if (prefixOffset !== undefined) return prefixOffset;

  const wordIndex = term.isInfixAllowed ? words.findIndex((word) => word.includes(term.text)) : -1;
  return wordIndex === -1 ? -1 : wordOffsets[wordIndex] + words[wordIndex].indexOf(term.text);
}

export function hasTerm(textIndex, term) {
  return textIndex.compactText.includes(term.text) && findTermOffset(textIndex, term) !== -1;
}
