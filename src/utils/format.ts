import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getLocales, type Locale } from 'expo-localization';

import { i18n } from '@/locales/i18n';

type DateInput = Date | string | number;

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MINUTES_PER_DAY = 24 * 60;

// `getLocales` and `Intl.NumberFormat` create native formatters on a phone, and the map formats a
// distance for each of its pins, so both are cached.
let cachedLocales: [Locale, ...Locale[]] | undefined;
const numberFormatsByDigitCount = new Map<number, Intl.NumberFormat>();

i18n.on('languageChanged', () => {
  cachedLocales = undefined;
  numberFormatsByDigitCount.clear();
});

function getDeviceLocales() {
  return (cachedLocales ??= getLocales());
}

/** Returns the device's regional variant of the app's language, so that a sentence never mixes two. */
function getLanguageTag(): string {
  const locale = getDeviceLocales().find(({ languageCode }) => languageCode === i18n.language);
  return locale?.languageTag ?? i18n.language;
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const numberFormat =
    numberFormatsByDigitCount.get(maximumFractionDigits) ??
    new Intl.NumberFormat(getLanguageTag(), { maximumFractionDigits });
  numberFormatsByDigitCount.set(maximumFractionDigits, numberFormat);
  return numberFormat.format(value);
}

function roundShortDistance(value: number): number {
  return value < 100 ? Math.round(value) : Math.round(value / 10) * 10;
}

/** Formats as "240 m" and "1.2 km", or as "790 ft" and "0.7 mi" where road distances are imperial. */
export function formatDistance(meters: number): string {
  const { measurementSystem } = getDeviceLocales()[0];
  const isImperial = measurementSystem === 'us' || measurementSystem === 'uk';
  const shortValue = roundShortDistance(isImperial ? meters / METERS_PER_FOOT : meters);
  if (shortValue < 1000) {
    return i18n.t(isImperial ? 'distance.feet' : 'distance.meters', { value: shortValue });
  }
  const longValue = meters / (isImperial ? METERS_PER_MILE : 1000);
  const value = formatNumber(longValue, longValue < 10 ? 1 : 0);
  return i18n.t(isImperial ? 'distance.miles' : 'distance.kilometers', { value });
}

/** Formats the time since `date` as "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatAge(date: DateInput, now: DateInput): string {
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) return i18n.t('age.now');
  if (minutes < 60) return i18n.t('age.minutes', { value: minutes });
  if (minutes < MINUTES_PER_DAY) return i18n.t('age.hours', { value: Math.floor(minutes / 60) });
  return i18n.t('age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

/** Formats as "9 January". */
export function formatDate(date: DateInput): string {
  return new Date(date).toLocaleDateString(getLanguageTag(), { day: 'numeric', month: 'long' });
}

/** Formats as "9 Jan, 14:05". */
export function formatDateTime(date: DateInput): string {
  const text = new Date(date).toLocaleString(getLanguageTag(), {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
  // A line may break after the comma only, so that "AM" never stands alone.
  return text.replace(/([^,]) /g, '$1\u00a0');
}

/** Formats as "14:52". A negative `durationMs` gives "0:00". */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats as "Last seen today · 2 sightings". Falsy entries of `details` are skipped. */
export function formatDetails(details: (string | false | null | undefined)[]): string {
  const text = details.filter(Boolean).join(' · ');
  return text.charAt(0).toLocaleUpperCase(i18n.language) + text.slice(1);
}
