import { listLatinWords } from './spellings';
import {
  buildComparableWord,
  calculateSimilarity,
  calculateSimilarityWithShortForms,
  joinComparableWords,
} from './wordSimilarity';

const MAX_SUGGESTION_COUNT = 5;
const MAX_EXACT_MATCH_COUNT = 3;
const MIN_WORD_LENGTH = 2;

const nameWordsByGuest = new WeakMap();

/** Also joins each word with those after it, so that "vanderburg" resembles "Jan van der Berg". */
function getNameWords(guest) {
  if (!nameWordsByGuest.has(guest)) {
    const words = listLatinWords(guest.full_name).map(buildComparableWord);
    const joinedWords = words.slice(0, -1).map((_, index) => words.slice(index).reduce(joinComparableWords));
    nameWordsByGuest.set(guest, [...words, ...joinedWords]);
  }
  return nameWordsByGuest.get(guest);
}

/** Weights by length, so that a surname counts for more than "mrs" or "de". */
function calculateWordScore(queryWord, nameWords, compareWords) {
  let bestSimilarity = 0;
  for (const nameWord of nameWords) {
    bestSimilarity = Math.max(bestSimilarity, compareWords(queryWord, nameWord));
  }
  return bestSimilarity * queryWord.spelling.text.length;
}

function calculateNameScore(nameWords, { queryWords, joinedQueryWord, isEveryWordRequired }) {
  const wordScores = queryWords.map((queryWord) =>
    calculateWordScore(queryWord, nameWords, calculateSimilarityWithShortForms),
  );
  const joinedScore = joinedQueryWord
    ? calculateWordScore(joinedQueryWord, nameWords, calculateSimilarity)
    : 0;
  if (isEveryWordRequired && wordScores.includes(0)) return joinedScore;
  return Math.max(
    joinedScore,
    wordScores.reduce((total, score) => total + score, 0),
  );
}

/**
 * Returns the guests outside `exactMatches` whose names resemble `query`, best first.
 * One similar word is enough when there is no exact match. A query with a digit is a reference or a phone
 * number, and has no suggestions.
 */
export function findSimilarGuests(guests, query, exactMatches) {
  if (!query || exactMatches.length > MAX_EXACT_MATCH_COUNT) return [];
  const words = listLatinWords(query.text);
  const joinedText = words.join('');
  if (joinedText.length < MIN_WORD_LENGTH || /\d/.test(joinedText)) return [];

  const criteria = {
    queryWords: words.filter((word) => word.length >= MIN_WORD_LENGTH).map(buildComparableWord),
    joinedQueryWord: words.length > 1 ? words.map(buildComparableWord).reduce(joinComparableWords) : null,
    isEveryWordRequired: exactMatches.length > 0,
  };
  return guests
    .map((guest) => ({ guest, score: calculateNameScore(getNameWords(guest), criteria) }))
    .filter(({ guest, score }) => score > 0 && !exactMatches.includes(guest))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ guest }) => guest);
}
