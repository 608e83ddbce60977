import { i18n } from '@/locales/i18n';

import { formatOpeningHours } from '@/utils/opening-hours';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['24/7', ['Open 24 hours']],
  ['09:00-20:00', ['Every day 09:00–20:00']],
  ['Mo-Su 00:00-24:00', ['Every day 24 hours']],
  ['Mo-Fr 09:00-19:00; Sa 09:00-13:00;', ['Mon–Fri 09:00–19:00', 'Sat 09:00–13:00']],
  ['Mo, We,Fr 09:00-12:00,15:00-19:00', ['Mon, Wed, Fri 09:00–12:00, 15:00–19:00']],
  ['Mo-Fr 08:00-19:00, Sa 09:00-18:00', ['Mon–Fri 08:00–19:00', 'Sat 09:00–18:00']],
  ['Su,PH off', ['Sun, Holidays closed']],
  ['Sa 10:00-12:00 "We take walk-ins"', ['Sat 10:00–12:00 We take walk-ins']],
  ['"by appointment"', ['by appointment']],
])('formats %s', (openingHours, expectedLines) => {
  expect(formatOpeningHours(openingHours)).toEqual(expectedLines);
});

it.each(['We are open daily, 9-18', 'Sa[1] 10:00-12:00'])('returns %s unchanged', (text) => {
  expect(formatOpeningHours(text)).toEqual([text]);
});

it("names the days in the app's language", async () => {
  await i18n.changeLanguage('es');

  expect(formatOpeningHours('Mo-Fr 09:00-19:00; Su off')).toEqual([
    'Lun–Vie 09:00–19:00',
    'Dom cerrado',
  ]);
});
