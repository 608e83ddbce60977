import { getLocales } from 'expo-localization';

import { i18n } from '@/locales/i18n';

import { formatAge, formatCountdown, formatDate, formatDistance } from '@/utils/format';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

async function setDeviceLocale(languageTag, measurementSystem = 'metric') {
  const [languageCode] = languageTag.split('-');
  getLocales.mockReturnValue([{ languageTag, languageCode, measurementSystem }]);
  await i18n.changeLanguage(languageCode);
}

beforeEach(() => setDeviceLocale('en-IE'));

describe('formatDistance', () => {
  it.each([
    [8.4, '8 m'],
    [244, '240 m'],
    [996, '1 km'],
    [1240, '1.2 km'],
    [19_600, '20 km'],
  ])('formats %d m as "%s" on a metric device', (meters, expected) => {
    expect(formatDistance(meters)).toBe(expected);
  });

  it.each([
    [240, '790 ft'],
    [5000, '3.1 mi'],
  ])('formats %d m as "%s" on a US device', async (meters, expected) => {
    await setDeviceLocale('en-US', 'us');

    expect(formatDistance(meters)).toBe(expected);
  });

  it("uses the locale's decimal separator", async () => {
    await setDeviceLocale('es-UY');

    expect(formatDistance(1240)).toBe('1,2 km');
  });
});

it("reads the device's locales once for several distances", () => {
  getLocales.mockClear();

  [240, 1240, 19_600].forEach((meters) => formatDistance(meters));

  expect(getLocales).toHaveBeenCalledTimes(1);
});

describe('formatAge', () => {
  const now = Date.parse('2027-01-10T12:00:00Z');

  it.each([
    [-5, 'just now'],
    [0.9, 'just now'],
    [59, '59 min ago'],
    [60, '1 h ago'],
    [24 * 60, '1 day ago'],
    [47 * 60, '1 day ago'],
    [3 * 24 * 60, '3 days ago'],
  ])('formats an age of %d minutes as "%s"', (minutes, expected) => {
    expect(formatAge(now - minutes * 60_000, now)).toBe(expected);
  });
});

describe('formatDate', () => {
  const date = new Date(2027, 0, 9, 12);

  it.each([
    ['en-US', 'January 9'],
    ['es-UY', '9 de enero'],
    ['tr-TR', '9 Ocak'],
  ])('follows the locale %s', async (languageTag, expected) => {
    await setDeviceLocale(languageTag);

    expect(formatDate(date)).toBe(expected);
  });

  it("uses the app's language when the device's has no catalog", () => {
    getLocales.mockReturnValue([{ languageTag: 'de-DE', languageCode: 'de' }]);

    expect(formatDate(date)).toBe('January 9');
  });
});

it.each([
  [892_000, '14:52'],
  [1, '0:01'],
  [-1000, '0:00'],
])('formatCountdown formats %i ms as "%s"', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});
