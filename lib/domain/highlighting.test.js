import * as fc from 'fast-check';

import { splitByMatches } from './highlighting';
import { parseSearchQuery } from './search';

function splitBySearchText(text, searchText) {
  return splitByMatches(text, parseSearchQuery(searchText));
}

it.each([
  ['José Díaz', 'di', ['Dí']],
  ['Jose\u0301 Díaz', 'jose', ['Jose\u0301']],
  ['Ana de la Cruz', 'cruz ana', ['Ana', 'Cruz']],
  ['Siobhán O’Brien', 'obri', ['O’Bri']],
  ['Strauß Jörg', 'jorg', ['Jörg']],
  ['王小明', '小', ['小']],
  ['HW-4827', '٤٨', ['48']],
  ['Jörg Müller', 'jorg mueller', ['Jörg', 'Müller']],
  ['Lena Schroeder', 'schröder', ['Schroeder']],
  ['Иван Петров', 'petr', ['Петров']],
  ['José Díaz', 'cruz', []],
])('highlights %s for %j as %j', (text, searchText, expectedMatches) => {
  const matches = splitBySearchText(text, searchText).filter((segment) => segment.isMatch);

  expect(matches.map((segment) => segment.text)).toEqual(expectedMatches);
});

it('splits any text into segments that join to the same text', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const segments = splitBySearchText(text, `a ${text.slice(0, 3)}`);
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });

  fc.assert(property, { seed: 1 });
});
