import { assignColumnRole, findUnusedCountColumn, listColumns, suggestColumnRoles } from './columns';
import { readGuestTable } from './table';

function suggestRoles(text) {
  return suggestColumnRoles(readGuestTable(text), 'PT');
}

it.each([
  [
    'Booking Ref.,Lead guest,No. of pax,Mobile,Notes\nA,B,1,,',
    ['booking_ref', 'full_name', 'party_size', 'phone', 'remark'],
  ],
  [
    'Apelido;Nome;Nº de pessoas;Telemóvel;Observações\nA;B;1;;',
    ['last_name', 'full_name', 'party_size', 'phone', 'remark'],
  ],
  ['lastName,firstName,party_size\nA,B,1', ['last_name', 'first_name', 'party_size']],
  ['Tour name,Guest name,Age,Room\nSintra,Ana,34,101', [null, 'full_name', null, null]],
  ['Name,Adults,Children\nAna,2,0', ['full_name', 'party_size', 'party_size']],
  ['Name,Adults,Total pax\nAna,2,3', ['full_name', null, 'party_size']],
  ['Guests,Pax,Contact\nAna,2,912345678', ['full_name', 'party_size', 'phone']],
  ['Nom;Nb de personnes\nAna;2', ['full_name', 'party_size']],
  ['Your name,How many people are coming?\nAna,2', ['full_name', 'party_size']],
  ['Name,Number\nAna,2', ['full_name', 'party_size']],
  ['ID,Name\n1,Ana\n2,Mei\n3,Rui', [null, 'full_name']],
])('suggests roles from the header of %j', (text, expectedRoles) => {
  expect(suggestRoles(text)).toEqual(expectedRoles);
});

it.each([
  [
    'RSL-1,Ana Silva,2,912 345 678,Nut allergy',
    ['booking_ref', 'full_name', 'party_size', 'phone', 'remark'],
  ],
  ['Nut allergy,2,Ana Silva', ['remark', 'party_size', 'full_name']],
  ['Ana Silva,Wheelchair', ['full_name', 'remark']],
  ['ana silva,wheelchair', ['full_name', 'remark']],
  ['Ana,Silva,2\nJoão,da Costa Pires,1', ['first_name', 'last_name', 'party_size']],
  ['Ana,Silva\nRui,Silva\nEva,Silva', ['first_name', 'last_name']],
  ['Ana Silva,100045821,912345678', ['full_name', 'booking_ref', 'phone']],
  ['2027-01-09,Ana Silva,ana@example.com,25.00,2', [null, 'full_name', null, null, 'party_size']],
  ['1,Paid,Ana Silva,4\n2,Paid,Mei Chen,1\n3,Paid,Rui Reis,2', [null, null, 'full_name', 'party_size']],
  ['14,Ana Silva\n15,Mei Chen\n16,Rui Reis', [null, 'full_name']],
  ['Ana Silva,2,1\nMei Chen,2,0', ['full_name', 'party_size', null]],
  ['1,Ana Silva,4\n2,Mei Chen,6\n4,Rui Reis,5', [null, 'full_name', 'party_size']],
  ['Ana Silva,34,2', ['full_name', null, 'party_size']],
  ['ABCDEF,Ana Silva\nK7M4QX,Mei Chen\nQWERTY,Rui Reis', ['booking_ref', 'full_name']],
  ['Ana Silva,91234567\nMei Chen,913345678', ['full_name', 'phone']],
  ['Ana Silva,+351 912', ['full_name', 'phone']],
  ['Ana Silva,1\nMei Chen,2\nRui Reis,3', ['full_name', 'party_size']],
])('suggests roles from the values of %j', (text, expectedRoles) => {
  expect(suggestRoles(text)).toEqual(expectedRoles);
});

it.each([
  ['phone', [null, 'phone']],
  ['remark', ['remark', 'remark']],
])('assigns %s to a second column as %j', (role, expectedRoles) => {
  expect(assignColumnRole([role, null], 1, role)).toEqual(expectedRoles);
});

it.each([
  ['Name,Antal\nAna,2', 1],
  ['Ana Silva,2,1\nMei Chen,2,0', 2],
  ['Name,Adults,Total pax\nAna,2,3', undefined],
  ['1,Ana Silva\n2,Mei Chen\n3,Rui Reis', undefined],
])('finds the unused column of counts in %j at index %s', (text, expectedIndex) => {
  const column = findUnusedCountColumn(listColumns(readGuestTable(text)), suggestRoles(text), 'PT');

  expect(column?.index).toBe(expectedIndex);
});
