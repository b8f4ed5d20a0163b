import calculateEditDistance from 'damerau-levenshtein';

import { createReplacer } from './textMatching';

const MAX_EDIT_COUNT = 2;
const SPELLING_LETTERS_PER_EDIT = 3;
// A phonetic key has fewer distinct letters, so unrelated keys are closer than unrelated spellings.
const PHONETIC_LETTERS_PER_EDIT = 5;
const PHONETIC_WEIGHT = 0.9;
const PREFIX_SIMILARITY = 0.6;
const MIN_PREFIX_LENGTH = 4;

// Spellings that sound alike, or that romanization systems use for the same letter.
const replaceHomophones = createReplacer({
  sch: 's',
  ch: 'k',
  dj: 'i',
  ee: 'i',
  eo: 'u',
  oo: 'u',
  ou: 'u',
  ph: 'f',
  b: 'p',
  c: 'k',
  d: 't',
  g: 'k',
  j: 'i',
  q: 'k',
  v: 'f',
  w: 'f',
  x: 'ks',
  y: 'i',
  z: 's',
});

function buildPhoneticKey(word) {
  return replaceHomophones(word)
    .replace(/\Bh/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** `letterMask` has one bit for each distinct letter of `text`. */
function buildWordForm(text) {
  let letterMask = 0;
  for (let index = 0; index < text.length; index += 1) letterMask |= 1 << (text.charCodeAt(index) % 32);
  return { text, letterMask };
}

function countBits(mask) {
  let bitCount = 0;
  for (let remainder = mask; remainder !== 0; remainder &= remainder - 1) bitCount += 1;
  return bitCount;
}

/** Returns the share of letters that need no edit, or 0 when there are too many edits. */
function calculateFormSimilarity(left, right, lettersPerEdit) {
  const letterCount = Math.max(left.text.length, right.text.length);
  const maxEditCount = Math.min(letterCount / lettersPerEdit, MAX_EDIT_COUNT);
  // These lower bounds of the edit count exclude most pairs at a fraction of its cost.
  if (
    Math.abs(left.text.length - right.text.length) > maxEditCount ||
    countBits(left.letterMask & ~right.letterMask) > maxEditCount ||
    countBits(right.letterMask & ~left.letterMask) > maxEditCount
  ) {
    return 0;
  }
  const { steps: editCount, similarity } = calculateEditDistance(left.text, right.text);
  return editCount <= maxEditCount ? similarity : 0;
}

function isPrefix(shortForm, longForm) {
  return shortForm.text.length >= MIN_PREFIX_LENGTH && longForm.text.startsWith(shortForm.text);
}

/** Prepares a word of lowercase Latin letters for calculateSimilarity. */
export function buildComparableWord(word) {
  return { spelling: buildWordForm(word), phoneticKey: buildWordForm(buildPhoneticKey(word)) };
}

function joinWordForms(left, right) {
  return { text: left.text + right.text, letterMask: left.letterMask | right.letterMask };
}

export function joinComparableWords(left, right) {
  return {
    spelling: joinWordForms(left.spelling, right.spelling),
    phoneticKey: joinWordForms(left.phoneticKey, right.phoneticKey),
  };
}

/** Returns 1 for equal words and 0 for unrelated ones. An unfinished `queryWord` ranks last. */
export function calculateSimilarity(queryWord, nameWord) {
  return Math.max(
    calculateFormSimilarity(queryWord.spelling, nameWord.spelling, SPELLING_LETTERS_PER_EDIT),
    calculateFormSimilarity(queryWord.phoneticKey, nameWord.phoneticKey, PHONETIC_LETTERS_PER_EDIT) *
      PHONETIC_WEIGHT,
    isPrefix(queryWord.phoneticKey, nameWord.phoneticKey) ? PREFIX_SIMILARITY : 0,
  );
}

/** Also accepts a `nameWord` that is a short form of `queryWord`, as "zach" is of "zachary". */
export function calculateSimilarityWithShortForms(queryWord, nameWord) {
  const similarity = calculateSimilarity(queryWord, nameWord);
  return similarity === 0 && isPrefix(nameWord.spelling, queryWord.spelling) ? PREFIX_SIMILARITY : similarity;
}
