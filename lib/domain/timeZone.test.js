import {
  calculateMinutesUntil,
  convertToTimeZone,
  isDeviceOffsetDifferent,
  isTimeZoneSupported,
} from './timeZone';

it.each([
  ['2027-01-08T16:42:00Z', 'America/Los_Angeles', '2027-01-08', '08:42'],
  ['2027-01-08T07:59:00Z', 'America/Los_Angeles', '2027-01-07', '23:59'],
  ['2027-01-08T08:00:00Z', 'America/Los_Angeles', '2027-01-08', '00:00'],
  ['2027-01-08T10:00:00Z', 'Pacific/Kiritimati', '2027-01-09', '00:00'],
  ['2027-01-08T08:00:00.123456+01:00', 'Asia/Kathmandu', '2027-01-08', '12:45'],
])('converts %s to %s', (instant, timeZone, date, time) => {
  expect(convertToTimeZone(instant, timeZone)).toEqual({ date, time });
});

it.each([
  ['2027-03-28T00:59:00Z', '00:59'],
  ['2027-03-28T01:00:00Z', '02:00'],
  ['2027-10-31T00:30:00Z', '01:30'],
  ['2027-10-31T01:30:00Z', '01:30'],
])('follows daylight saving in Lisbon at %s', (instant, expectedTime) => {
  expect(convertToTimeZone(instant, 'Europe/Lisbon').time).toBe(expectedTime);
});

describe('on a phone that does not know the name of a zone', () => {
  let constructorSpy;

  beforeEach(() => {
    constructorSpy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
      throw new RangeError('Invalid timezone name!');
    });
  });

  afterEach(() => constructorSpy.mockRestore());

  it.each([
    ['Asia/Kolkata', '17:30'],
    ['Europe/Kyiv', '14:00'],
  ])('converts to %s by its former name', (timeZone, expectedTime) => {
    expect(convertToTimeZone('2027-01-08T12:00:00Z', timeZone).time).toBe(expectedTime);
  });

  it('converts to the zone of the phone when there is no former name', () => {
    const localNoonMs = new Date(2027, 0, 8, 12).getTime();

    expect(convertToTimeZone(localNoonMs, 'America/Coyhaique')).toEqual({
      date: '2027-01-08',
      time: '12:00',
    });
  });

  it.each([
    ['America/Nuuk', true],
    ['America/Ciudad_Juarez', false],
  ])('reports %s as supported: %s', (timeZone, isSupported) => {
    expect(isTimeZoneSupported(timeZone)).toBe(isSupported);
  });
});

describe('on a phone in New York in January', () => {
  let offsetSpy;

  beforeEach(() => {
    offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
  });

  afterEach(() => offsetSpy.mockRestore());

  it.each([
    ['America/Los_Angeles', true],
    ['America/New_York', false],
    ['America/Lima', false],
  ])('the offset of %s differs: %s', (timeZone, isDifferent) => {
    expect(isDeviceOffsetDifferent('2027-01-08T16:42:00Z', timeZone)).toBe(isDifferent);
  });
});

it('rounds the minutes until an instant up', () => {
  expect(calculateMinutesUntil('2027-01-08T08:30:00Z', Date.parse('2027-01-08T08:14:59Z'))).toBe(16);
});
