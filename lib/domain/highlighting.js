import { getAlternateSpelling } from './spellings';
import { buildTerm, buildTextIndex, findTermOffset, hasTerm, isAscii, normalizeWords } from './textMatching';

const CHARACTER_WITH_MARKS_PATTERN = /[^]\p{M}*/gu;

/** `ranges` are offsets in the normalized text, where a character may take any number of letters. */
function splitByRanges(text, ranges) {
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

/** An alternate spelling does not map back letter by letter, so whole words are marked. */
function splitByAlternateSpelling(text, terms) {
  return text.split(/(\s+)/).map((word) => {
    const textIndex = buildTextIndex(getAlternateSpelling(word) ?? '');
    return { text: word, isMatch: terms.some((term) => hasTerm(textIndex, term)) };
  });
}

/** Splits the original text into consecutive `{ text, isMatch }` segments. */
export function splitByMatches(text, query) {
  const terms = query.termLists.flat();
  if (query.phoneDigits) terms.push(buildTerm(query.phoneDigits));

  const textIndex = buildTextIndex(text);
  const ranges = terms
    .map((term) => ({ start: findTermOffset(textIndex, term), length: term.text.length }))
    .filter((range) => range.start !== -1);
  const unmatchedTerms = terms.filter((term) => !hasTerm(textIndex, term));
  const segments = ranges.length > 0 ? splitByRanges(text, ranges) : [{ text, isMatch: false }];
  return segments.flatMap((segment) =>
    segment.isMatch || isAscii(segment.text)
      ? segment
      : splitByAlternateSpelling(segment.text, unmatchedTerms),
  );
}
