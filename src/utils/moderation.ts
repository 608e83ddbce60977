import { i18n } from '@/locales/i18n';
import type { Tone } from '@/theme';
import type { ModerationCase } from '@/types/api.types';

export type CaseAction = ModerationCase['actions'][number]['action'];

/** Moderators get their reminder this long before the deadline. */
const URGENT_MINUTES = 4 * 60;
const WARNING_MINUTES = 12 * 60;

/** A flagged user has no content, so `null` is returned. */
export function getContentStatus({ target_type, target_status }: ModerationCase) {
  return target_type === 'user' ? null : target_status;
}

/** The actions that change something, for a moderator other than the case's author. */
export function listCaseActions(moderationCase: ModerationCase): CaseAction[] {
  const { state, author } = moderationCase;
  const contentStatus = getContentStatus(moderationCase);
  const actions: CaseAction[] = [];
  if (state === 'open') {
    if (contentStatus === 'visible') actions.push('hide');
    actions.push('dismiss');
    if (!author.suspended) actions.push('suspend');
  }
  if (state === 'actioned') {
    if (contentStatus === 'hidden') actions.push('restore');
    if (author.suspended) actions.push('unsuspend');
  }
  return actions;
}

/** `now` is the server's time in epoch milliseconds. */
export function describeDeadline(dueAt: string, now: number): { label: string; tone: Tone } {
  const minutes = Math.ceil((Date.parse(dueAt) - now) / 60_000);
  if (minutes <= 0) return { label: i18n.t('safety:moderation.overdue'), tone: 'emergency' };

  const label =
    minutes < 60
      ? i18n.t('safety:moderation.minutesLeft', { value: minutes })
      : i18n.t('safety:moderation.hoursLeft', { value: Math.round(minutes / 60) });
  if (minutes <= URGENT_MINUTES) return { label, tone: 'emergency' };
  return { label, tone: minutes <= WARNING_MINUTES ? 'warning' : 'neutral' };
}
