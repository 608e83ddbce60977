import { i18n } from '@/locales/i18n';

const DAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'PH'] as const;

const DAY = `(?:${DAY_CODES.join('|')})`;
const DAY_LIST = `${DAY}(?:\\s*[-,]\\s*${DAY})*`;
const TIME_RANGE = '\\d{1,2}:\\d{2}\\s*-\\s*\\d{1,2}:\\d{2}';
const TIME_LIST = `${TIME_RANGE}(?:\\s*,\\s*${TIME_RANGE})*`;
/** Captures the days, the times and a quoted comment of `Mo-Fr 09:00-18:00 "by appointment"`. */
const RULE_PATTERN = new RegExp(`^(${DAY_LIST})?\\s*(${TIME_LIST}|off|closed)?\\s*(?:"(.*)")?$`);
/** A comma between a time and a day separates two rules, as a semicolon does. */
const RULE_COMMA_PATTERN = new RegExp(`(:\\d{2}|off|closed)\\s*,\\s*(?=${DAY}\\b)`, 'g');

function formatPunctuation(list: string): string {
  return list.replace(/\s*-\s*/g, '–').replace(/\s*,\s*/g, ', ');
}

function formatDays(days: string | undefined): string {
  if (days === undefined || days === 'Mo-Su') return i18n.t('places:hours.daily');
  return formatPunctuation(days).replace(/\w+/g, (word) => {
    const code = DAY_CODES.find((candidate) => candidate === word);
    return code ? i18n.t(`places:hours.days.${code}`) : word;
  });
}

function formatTimes(times: string): string {
  if (times === 'off' || times === 'closed') return i18n.t('places:hours.closed');
  return times === '00:00-24:00' ? i18n.t('places:hours.allDay') : formatPunctuation(times);
}

function formatRule(rule: string): string {
  if (rule === '24/7') return i18n.t('places:hours.always');
  const match = RULE_PATTERN.exec(rule);
  if (!match) return rule;
  const [, days, times, comment] = match;
  return [(days ?? times) && formatDays(days), times && formatTimes(times), comment]
    .filter(Boolean)
    .join(' ');
}

/**
 * Converts OpenStreetMap's `opening_hours` syntax to one localized line per rule. A rule with more
 * than weekdays, times and a comment, or free text from a CSV import, is returned unchanged.
 */
export function formatOpeningHours(openingHours: string): string[] {
  return openingHours
    .replace(RULE_COMMA_PATTERN, '$1;')
    .split(';')
    .map((rule) => formatRule(rule.trim()))
    .filter(Boolean);
}
