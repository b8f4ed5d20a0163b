import { buildTour } from '../../tests/support/builders';
import { describeTourSpreadsheet, formatDownloadProgress, listPeriodSpreadsheets } from './spreadsheets';

it.each([
  ['Belém / Tagus & back', 'manifest-2027-01-08-1030-belem-tagus-back.xlsx'],
  ['Старый город', 'manifest-2027-01-08-1030.xlsx'],
])('names the file of %s with the local departure time', (name, expectedFileName) => {
  expect(describeTourSpreadsheet(buildTour({ name }), 'Europe/Rome').fileName).toBe(expectedFileName);
});

it('offers the selected date, and whole months counted from today', () => {
  const queries = listPeriodSpreadsheets('2028-06-02', '2028-03-31').map(({ query }) => query);

  expect(queries).toEqual([
    { start_date: '2028-06-02', end_date: '2028-06-02' },
    { start_date: '2028-03-01', end_date: '2028-03-31' },
    { start_date: '2028-02-01', end_date: '2028-02-29' },
  ]);
});

it.each([
  [undefined, 'Preparing the file…'],
  [0.456, 'Downloading… 45%'],
  [1, 'Ready to share'],
])('formats the progress %s', (fraction, expectedText) => {
  expect(formatDownloadProgress(fraction)).toBe(expectedText);
});
