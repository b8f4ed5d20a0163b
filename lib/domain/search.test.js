import * as fc from 'fast-check';

import { buildGuest, buildTour } from '../../tests/support/builders';
import { parseSearchQuery, searchGuests, searchTours, sortGuestsByName } from './search';

function isGuestFound(searchText, guestFields) {
  const guest = buildGuest({ booking_ref: 'ZZ', ...guestFields });
  return searchGuests([guest], parseSearchQuery(searchText)).length === 1;
}

describe('by name', () => {
  it.each([
    ['dí', 'José Díaz'],
    ['diaz', 'José Díaz'],
    ['DÍAZ', 'José Díaz'],
    ['j', 'José Díaz'],
    ['ana cruz', 'Ana de la Cruz'],
    ['cruz ana', 'Ana de la Cruz'],
    [' Cruz ', 'Ana de la Cruz'],
    ['delacruz', 'Ana de la Cruz'],
    ['obrien', 'Siobhán O’Brien'],
    ["o'brien", 'Siobhán O’Brien'],
    ['mc donald', 'Ian McDonald'],
    ['anne marie', 'Anne-Marie Roux'],
    ['soren', 'Søren Kjær'],
    ['kjaer', 'Søren Kjær'],
    ['lukasz', 'Łukasz Żak'],
    ['strauss', 'Jörg Strauß'],
    ['muller', 'Jörg Müller'],
    ['mueller', 'Jörg Müller'],
    ['jorg mueller', 'Jo\u0308rg Mu\u0308ller'],
    ['schröder', 'Lena Schroeder'],
    ['ivan', 'Иван Петров'],
    ['mikhail kuznetsov', 'Михаил Кузнецов'],
    ['papadopoulos', 'Νίκος Παπαδόπουλος'],
    ['gevorg harutyunyan', 'Գևորգ Հարությունյան'],
    ['beridze', 'გიორგი ბერიძე'],
    ['min-jun kim', '김민준'],
    ['chung', '정민준'],
    ['wang', '王小明'],
    ['takahashi', 'タカハシ ケンジ'],
    ['さとう', 'サトウ ハルト'],
    ['isik', 'İpek Işık'],
    ['dang nguyen', 'Nguyễn Đặng'],
    ['kaimi', 'Kaʻimi Akana'],
    ['ΝΙΚΟΣ', 'Νίκος Παππάς'],
    ['семен', 'Семён Иванов'],
    ['小明', '王小明'],
    ['ﾔﾏﾀﾞ', 'ヤマダ タロウ'],
    ['민준', '김민준'],
    ['ใจดี', 'สมชาย ใจดี'],
    ['शर्मा', 'प्रिया शर्मा'],
    ['שרה', 'שָׂרָה כהן'],
    ['احمد', 'أَحْمَد حسن'],
    ['محمد', 'محـــمد حسن'],
    ['\u06A9ر\u06CCم', '\u0643ر\u064Aم حسن'],
  ])('%j finds %s', (searchText, full_name) => {
    expect(isGuestFound(searchText, { full_name })).toBe(true);
  });

  it.each([
    ['ana diaz', 'Ana de la Cruz'],
    ['uz', 'Ana de la Cruz'],
    ['ade', 'Ana de la Cruz'],
    ['李', '王小明'],
  ])('%j does not find %s', (searchText, full_name) => {
    expect(isGuestFound(searchText, { full_name })).toBe(false);
  });

  it('finds any name by its words in reverse order', () => {
    const words = fc.array(fc.string({ unit: 'grapheme', minLength: 1 }), { minLength: 1 });

    const property = fc.property(words, (nameWords) => {
      const searchText = [...nameWords].reverse().join(' ');
      expect(isGuestFound(searchText, { full_name: nameWords.join(' ') })).toBe(true);
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns both guests who share a name', () => {
    const guests = ['BK-1', 'BK-2'].map((booking_ref) =>
      buildGuest({ full_name: 'Maria Garcia', booking_ref }),
    );

    const matches = searchGuests(guests, parseSearchQuery('maria garcia'));

    expect(matches).toMatchObject([{ booking_ref: 'BK-1' }, { booking_ref: 'BK-2' }]);
  });
});

describe('by booking reference', () => {
  it.each(['HW-4827', 'hw4827', 'hw 48', '4827', '827', 'diaz 4827', '٤٨٢٧'])('%j finds HW-4827', (text) => {
    expect(isGuestFound(text, { booking_ref: 'HW-4827' })).toBe(true);
  });
});

describe('by phone', () => {
  it.each([
    ['07700 900412', '+447700900412'],
    ['+44 (0)7700 900412', '+447700900412'],
    ['0044 7700', '+447700900412'],
    ['0012', '+447700900012'],
    ['0412', '+447700900412'],
    ['٠٧٧٠٠ ٩٠٠٤١٢', '+447700900412'],
    ['۹۰۰۴۱۲', '+447700900412'],
    ['(212) 555-0142', '+12125550142'],
    ['8 912 345', '+79123456789'],
    ['06 20 123', '+36201234567'],
  ])('%j finds %s', (searchText, phone) => {
    expect(isGuestFound(searchText, { phone })).toBe(true);
  });

  it.each(['0', '00', '4', '07'])('%j is too short to match a phone', (searchText) => {
    expect(isGuestFound(searchText, { phone: '+447700900412' })).toBe(false);
  });

  it.each(['+447700900999', null])('"900412" does not find %s', (phone) => {
    expect(isGuestFound('900412', { phone })).toBe(false);
  });
});

describe('by remark', () => {
  const remark = 'Nut allergy. Pick up at Hotel Avenida';

  it.each(['allergy', 'pick up', 'diaz avenida'])('%j finds the booking', (searchText) => {
    expect(isGuestFound(searchText, { remark })).toBe(true);
  });

  it('ignores a term of two letters', () => {
    expect(isGuestFound('at', { remark })).toBe(false);
  });
});

it.each(['', '   ', '.*(['])('parses %j as no query', (searchText) => {
  expect(parseSearchQuery(searchText)).toBeNull();
});

it('finds a tour by words of its name and meeting point', () => {
  const tours = [buildTour({ name: 'Belém Walk' }), buildTour({ name: 'Belém Ferry', meeting_point: null })];

  expect(searchTours(tours, parseSearchQuery('rossio belem'))).toMatchObject([{ name: 'Belém Walk' }]);
});

describe('sortGuestsByName', () => {
  it('ignores case and accents', () => {
    const guests = ['Zoe', 'Émile', 'adam', 'Øyvind'].map((full_name) => buildGuest({ full_name }));

    const names = sortGuestsByName(guests).map((guest) => guest.full_name);

    expect(names).toEqual(['adam', 'Émile', 'Øyvind', 'Zoe']);
  });

  it('orders equal names by booking reference', () => {
    const guests = [buildGuest({ booking_ref: 'B' }), buildGuest({ booking_ref: 'A' })];

    expect(sortGuestsByName(guests)).toMatchObject([{ booking_ref: 'A' }, { booking_ref: 'B' }]);
  });
});
