import { buildGuest } from '../../tests/support/builders';
import { parseSearchQuery, searchGuests } from './search';
import { findSimilarGuests } from './similarNames';

function listSuggestedNames(searchText, names) {
  const guests = names.map((full_name) =>
    buildGuest({ full_name, booking_ref: 'KWRTAP', phone: '+447700900412' }),
  );
  const query = parseSearchQuery(searchText);
  return findSimilarGuests(guests, query, searchGuests(guests, query)).map((guest) => guest.full_name);
}

it.each([
  ['nielson', 'Katharine Nielsen'],
  ['nelsen', 'Katharine Nielsen'],
  ['nielssen', 'Katharine Nielsen'],
  ['neilsen', 'Katharine Nielsen'],
  ['cathar', 'Katharine Nielsen'],
  ['catherine nielsen', 'Katharine Nielsen'],
  ['mrs nielsen', 'Katharine Nielsen'],
  ['katharine anne nielsen', 'Katharine Nielsen'],
  ['zachary porter', 'Zach Porter'],
  ['zachary', 'Zach Porter'],
  ['filip', 'Philippe Roux'],
  ['vanderburg', 'Jan van der Berg'],
  ['petroff', 'Иван Петров'],
  ['петров', 'Ivan Petrov'],
  ['kristos', 'Χρήστος Παππάς'],
  ['grigorian', 'Արամ Գրիգորյան'],
  ['george', 'გიორგი ბერიძე'],
  ['jung min-joon', '정민준'],
])('%j suggests %s', (searchText, name) => {
  expect(listSuggestedNames(searchText, ['Amara Okafor', name])).toEqual([name]);
});

it.each(['kowalski', 'k', 'KWRTAB', '900413', 'nielson 4827', ''])('%j suggests nobody', (searchText) => {
  expect(listSuggestedNames(searchText, ['Erik Nielsen'])).toEqual([]);
});

it('ranks the name with the most similar words first', () => {
  const names = listSuggestedNames('catherine nielson', ['Erik Nilson', 'Katharine Nielsen']);

  expect(names).toEqual(['Katharine Nielsen', 'Erik Nilson']);
});

it('suggests at most five names', () => {
  expect(listSuggestedNames('nielson', Array(6).fill('Erik Nielsen'))).toHaveLength(5);
});

it('requires every word to be similar beside an exact match', () => {
  const names = listSuggestedNames('erik nielsen', ['Erik Nielsen', 'Eric Nilsen', 'Erik Costa']);

  expect(names).toEqual(['Eric Nilsen']);
});

it('suggests nobody beside more than three exact matches', () => {
  expect(listSuggestedNames('nielsen', [...Array(4).fill('Erik Nielsen'), 'Ana Nilsen'])).toEqual([]);
});
