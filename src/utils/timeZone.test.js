import { getZoneOffsetMinutes } from './timeZone';

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['America/Ciudad_Juarez', -360],
  ['America/Coyhaique', -180],
  ['America/Nuuk', -60],
  ['Asia/Kolkata', 330],
  ['Europe/Kyiv', 180],
  ['Pacific/Kanton', 780],
])('%s has its July offset on a phone that rejects the name', (timeZone, expectedMinutes) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === timeZone) throw new RangeError(`unknown timeZone ${timeZone}`);
    return new DateTimeFormat(locale, options);
  });
  expect(getZoneOffsetMinutes(timeZone, Date.parse('2026-07-01T12:00Z'))).toBe(expectedMinutes);
});
