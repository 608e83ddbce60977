import type { BadgeCode, PointReason } from '../../db/database.generated.js';

export const POINTS_BY_REASON: Record<PointReason, number> = {
  report: 5,
  note: 1,
  verified_help: 20,
  approved_help: 15,
};

/** Per user, in any 24 hours. */
export const MAX_REWARDED_NOTE_COUNT = 20;

export const ALL_TIME_PERIOD = 'all';

export interface ActivityCounts {
  report_count: number;
  help_count: number;
  emergency_help_count: number;
}

interface BadgeRule {
  code: BadgeCode;
  counter: keyof ActivityCounts;
  requiredCount: number;
}

export const BADGE_RULES: readonly BadgeRule[] = [
  { code: 'first_report', counter: 'report_count', requiredCount: 1 },
  { code: 'ten_helps', counter: 'help_count', requiredCount: 10 },
  { code: 'five_emergencies', counter: 'emergency_help_count', requiredCount: 5 },
];

/** The calendar month of `date` in `timeZone`, such as `2027-01`. */
export function formatMonth(date: Date, timeZone: string): string {
  // The sv-SE locale formats dates as YYYY-MM-DD.
  return date.toLocaleDateString('sv-SE', { timeZone }).slice(0, 'YYYY-MM'.length);
}
