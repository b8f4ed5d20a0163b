import { removeRows, splitRows } from './rows';

function splitCells(text) {
  return splitRows(text).map((row) => row.cells);
}

it.each([
  ['tabs', 'Ana Silva\t2\nMei Chen\t1'],
  ['commas and spaces', 'Ana Silva , 2\nMei Chen,1'],
  ['semicolons, CRLF and a byte order mark', '\uFEFF"Ana Silva";2\r\nMei Chen;1\r\n'],
  ['dashes', 'Ana Silva - 2\nMei Chen - 1'],
  ['blank lines, empty rows and a rule', '\nAna Silva,2\n,\n-----\n\nMei Chen,1'],
  ['bullets', '•\tAna Silva, 2\n- Mei Chen, 1'],
  ['a numbered list in a quoted mail', '> 1. Ana Silva, 2\n> 2) Mei Chen, 1'],
])('splits %s', (_, text) => {
  expect(splitCells(text)).toEqual([
    ['Ana Silva', '2'],
    ['Mei Chen', '1'],
  ]);
});

it.each(['2,"Silva, Ana"', '2, "Silva, Ana" ', '2, “Silva, Ana”', '2;Silva, Ana', '2\tSilva, Ana'])(
  'keeps the comma in %j',
  (text) => {
    expect(splitCells(text)).toEqual([['2', 'Silva, Ana']]);
  },
);

it('keeps the quotes of a nickname', () => {
  expect(splitCells('"Bobby" Smith,2\nMei Chen,1')).toEqual([
    ['"Bobby" Smith', '2'],
    ['Mei Chen', '1'],
  ]);
});

it('counts the lines of a quoted cell', () => {
  expect(splitRows('Ana,"Vegan\nNo nuts"\nMei')).toMatchObject([
    { lineIndex: 0, cells: ['Ana', 'Vegan No nuts'] },
    { lineIndex: 2, cells: ['Mei'] },
  ]);
});

it.each(['Ana,"Vegan\nMei,1', 'Ana,"Vegan\nMei,"Halal"', 'Ana,"\nMei,"'])(
  'ends a row with an unclosed quote at its line in %j',
  (text) => {
    expect(splitRows(text)).toMatchObject([{ hasUnclosedQuote: true }, { lineIndex: 1 }]);
  },
);

it('removes all lines of a row, and keeps the others as typed', () => {
  const text = 'Name,Notes\nAna,"Vegan\nNo nuts"\n Mei , x';

  expect(removeRows(text, [splitRows(text)[1]])).toBe('Name,Notes\n Mei , x');
});
