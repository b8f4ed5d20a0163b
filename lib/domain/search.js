import { buildTerm, buildTextIndex, findTermOffset, normalizeWords } from './textMatching';

// Guest rows are immutable, so each is normalized once and not on every keystroke.
const searchIndexByGuest = new WeakMap();

/** Most countries dial local numbers with a leading 0, which the query drops. These use 8 or 06. */
function listPhoneForms(phone) {
  if (!phone) return [];
  return [phone, phone.replace(/^\+(7|370|375|993)/, '8').replace(/^\+36/, '06')];
}

function getSearchIndex(guest) {
  if (!searchIndexByGuest.has(guest)) {
    searchIndexByGuest.set(guest, {
      name: buildTextIndex(guest.full_name),
      reference: buildTextIndex(guest.booking_ref),
      phoneForms: listPhoneForms(guest.phone),
    });
  }
  return searchIndexByGuest.get(guest);
}

function hasTerm(textIndex, term) {
  return findTermOffset(textIndex, term) !== -1;
}

/** Returns null when `searchText` has no letter or digit. */
export function parseSearchQuery(searchText) {
  const words = normalizeWords(searchText.replace('(0)', ''));
  if (words.length === 0) return null;

  const compactText = words.join('');
  return {
    terms: words.map(buildTerm),
    compactTerm: buildTerm(compactText),
    phoneDigits: /^\d+$/.test(compactText) ? compactText.replace(/^0+/, '') : null,
  };
}

export function isPhoneMatch(guest, query) {
  if (query.phoneDigits === null) return false;
  return getSearchIndex(guest).phoneForms.some((phoneForm) => phoneForm.includes(query.phoneDigits));
}

export function searchGuests(guests, query) {
  if (!query) return guests;
  return guests.filter((guest) => {
    const { name, reference } = getSearchIndex(guest);
    const isTermMatch = (term) => hasTerm(name, term) || hasTerm(reference, term);
    return query.terms.every(isTermMatch) || isTermMatch(query.compactTerm) || isPhoneMatch(guest, query);
  });
}

export function searchTours(tours, query) {
  return tours.filter((tour) => {
    const textIndex = buildTextIndex(`${tour.name} ${tour.meeting_point ?? ''}`);
    return query.terms.every((term) => hasTerm(textIndex, term));
  });
}

/** Compares normalized names, because Intl.Collator makes a native call per comparison on Hermes. */
export function sortGuestsByName(guests) {
  return guests
    .map((guest) => ({
      guest,
      sortKey: `${getSearchIndex(guest).name.words.join(' ')}\t${guest.booking_ref}`,
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ guest }) => guest);
}
