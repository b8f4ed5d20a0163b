import { parseTimeInput } from './timeInput';

it.each([
  ['8:30', '08:30'],
  ['0830', '08:30'],
  ['830', '08:30'],
  ['8.30', '08:30'],
  ['8h30', '08:30'],
  [' 8 30 ', '08:30'],
  ['8', '08:00'],
  ['8:30 pm', '20:30'],
  ['8:30\u202FP.M.', '20:30'],
  ['12 am', '00:00'],
  ['12:15 pm', '12:15'],
  ['23:59', '23:59'],
  ['０８：３０', '08:30'],
  ['٠٨:٣٠', '08:30'],
])('parses %j as %s', (text, expectedTime) => {
  expect(parseTimeInput(text)).toBe(expectedTime);
});

it.each(['', 'noon', '24:00', '8:60', '8:3', '13 pm', '0 am', '08:30:00'])('refuses %j', (text) => {
  expect(parseTimeInput(text)).toBeNull();
});
