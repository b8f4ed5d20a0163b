import { expandUmlauts, getAlternateSpelling } from './spellings';
import { buildTerm, buildTextIndex, hasTerm, normalizeWords } from './textMatching';

// Guest rows are immutable, so each is normalized once and not on every keystroke.
const searchIndexByGuest = new WeakMap();
const sortKeyByGuest = new WeakMap();

/** Most countries dial local numbers with a leading 0, which the query drops. These use 8 or 06. */
function listPhoneForms(phone) {
  if (!phone) return [];
  return [phone, phone.replace(/^\+(7|370|375|993)/, '8').replace(/^\+36/, '06')];
}

function buildOptionalTextIndex(text) {
  return text ? buildTextIndex(text) : null;
}

function getSearchIndex(guest) {
  let searchIndex = searchIndexByGuest.get(guest);
  if (!searchIndex) {
    searchIndex = {
      name: buildTextIndex(guest.full_name),
      alternateName: buildOptionalTextIndex(getAlternateSpelling(guest.full_name)),
      reference: buildTextIndex(guest.booking_ref),
      remark: buildOptionalTextIndex(guest.remark),
      phoneForms: listPhoneForms(guest.phone),
    };
    searchIndexByGuest.set(guest, searchIndex);
  }
  return searchIndex;
}

/** Drops the leading zeros of a trunk or international prefix. Too few digits would match nearly every phone. */
function parsePhoneDigits(compactText) {
  return /^0*(\d{3,})$/.exec(compactText)?.[1] ?? null;
}

/**
 * Returns null when `searchText` has no letter or digit. Each list of `termLists` is one way to read the text:
 * word by word or as one word, with umlauts dropped or expanded. A match has every term of one list.
 */
export function parseSearchQuery(searchText) {
  const text = searchText.replace('(0)', '');
  const words = normalizeWords(text);
  if (words.length === 0) return null;

  const expandedWords = normalizeWords(expandUmlauts(text));
  const variants = new Set([
    words.join(' '),
    words.join(''),
    expandedWords.join(' '),
    expandedWords.join(''),
  ]);
  return {
    text,
    termLists: [...variants].map((variant) => variant.split(' ').map(buildTerm)),
    phoneDigits: parsePhoneDigits(words.join('')),
  };
}

export function isPhoneMatch(guest, query) {
  if (query.phoneDigits === null) return false;
  return getSearchIndex(guest).phoneForms.some((phoneForm) => phoneForm.includes(query.phoneDigits));
}

/** A short term skips the remark, where it would match words such as "at" and "no". */
function hasGuestTerm({ name, alternateName, reference, remark }, term) {
  return (
    hasTerm(name, term) ||
    hasTerm(reference, term) ||
    (alternateName !== null && hasTerm(alternateName, term)) ||
    (remark !== null && term.isInfixAllowed && hasTerm(remark, term))
  );
}

export function searchGuests(guests, query) {
  if (!query) return guests;
  return guests.filter((guest) => {
    const searchIndex = getSearchIndex(guest);
    const isTermMatch = (term) => hasGuestTerm(searchIndex, term);
    return query.termLists.some((terms) => terms.every(isTermMatch)) || isPhoneMatch(guest, query);
  });
}

export function searchTours(tours, query) {
  return tours.filter((tour) => {
    const textIndex = buildTextIndex(`${tour.name} ${tour.meeting_point ?? ''}`);
    return query.termLists.some((terms) => terms.every((term) => hasTerm(textIndex, term)));
  });
}

/** Not part of the search index, because opening a tour sorts its guests without searching them. */
function getSortKey(guest) {
  if (!sortKeyByGuest.has(guest)) {
    sortKeyByGuest.set(guest, `${normalizeWords(guest.full_name).join(' ')}\t${guest.booking_ref}`);
  }
  return sortKeyByGuest.get(guest);
}

/** Compares normalized names, because Intl.Collator makes a native call per comparison on Hermes. */
export function sortGuestsByName(guests) {
  return guests
    .map((guest) => ({ guest, sortKey: getSortKey(guest) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ guest }) => guest);
}
