import { readGuestTable } from './table';

it.each([
  ['a header', 'Name,Pax\nAna,2\nMei,1'],
  ['a title and a date above a header', 'Morning group\nDate:,Friday\nName,Pax\nAna,2\nMei,1'],
  ['a repeated header and a total', 'Name,Pax\nAna,2\nName,Pax\nMei,1\nTotal,3'],
  ['the header of one column', 'Names\nAna\nMei'],
  ['the tour’s name', 'Sintra Palaces\nAna\nMei'],
  ['a date', 'Saturday 9 January\nAna\nMei'],
  ['a title before a blank line', 'Morning group\n\nAna,2\nMei,1'],
  ['a title above a wide table', 'Morning group\nAna,2,R-1\nMei,1,R-2'],
  ['a mail around the list', 'Hi Inês,\nHere they are:\nAna,2\nMei\nThanks,\nRui Costa\n+351 912 345 678'],
  [
    'a Portuguese mail',
    'Bom dia Inês,\nSeguem as reservas para amanhã\nAna,2\nMei\nCumprimentos,\nRui Costa',
  ],
  ['a German mail', 'Hallo Frau Weber,\nAna,2\nMei\nMit freundlichen Grüßen\nPetra Klein'],
  ['the header of a mail', 'From: Hotel Avenida\nSubject: Guests\nAna\nMei\nBest,\nCarla'],
  ['no booking after a sign-off', 'Ana,2\nThanks\nMei,1'],
  ['no plain name above a longer line', 'Ana\nMei,1'],
  ['no plain name before a blank line', 'Ana\n\nMei'],
])('leaves out %s', (_, text) => {
  const bookingRows = readGuestTable(text, 'Sintra Palaces').rows.filter((row) => row.isBooking);

  expect(bookingRows.map((row) => row.cells[0])).toEqual(['Ana', 'Mei']);
});

it.each([
  'April Jones',
  'Sum Yi Wong',
  'Hilda Dear',
  'Hi Jung Kim, 2',
  'Best, George',
  'Martin Luther King Jr.',
])('reads %s as a booking', (name) => {
  expect(readGuestTable(name).rows).toMatchObject([{ isBooking: true }]);
});
