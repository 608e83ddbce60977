import { i18n } from '@/locales/i18n';
import type { Leaderboard, LeaderboardRow } from '@/types/api.types';

import { formatNumber } from './format';

const PODIUM_SIZE = 3;

export type LeaderboardItem =
  | { id: string; type: 'podium'; rows: LeaderboardRow[] }
  | { id: string; type: 'row' | 'outsideTop'; row: LeaderboardRow }
  | { id: string; type: 'unranked' };

/** The caller's own standing precedes the rows when it is not among them. */
export function createLeaderboardItems(
  { items: rows, me }: Leaderboard,
  hasPodium: boolean,
): LeaderboardItem[] {
  if (rows.length === 0) return [];
  const items: LeaderboardItem[] = [];
  if (hasPodium) items.push({ id: 'podium', type: 'podium', rows: rows.slice(0, PODIUM_SIZE) });
  if (!me) {
    items.push({ id: 'unranked', type: 'unranked' });
  } else if (!rows.some((row) => row.user_id === me.user_id)) {
    items.push({ id: me.user_id, type: 'outsideTop', row: me });
  }
  for (const row of rows.slice(hasPodium ? PODIUM_SIZE : 0)) {
    items.push({ id: row.user_id, type: 'row', row });
  }
  return items;
}

/** Returns "Lucía" for the `display_name` "Lucía F.". */
export function getFirstName({ display_name }: LeaderboardRow): string {
  return display_name.replace(/ \S+$/, '');
}

export function formatRowName({ display_name: name }: LeaderboardRow, isOwn: boolean): string {
  return isOwn ? i18n.t('community:leaderboard.you', { name }) : name;
}

export function createRowLabel(row: LeaderboardRow, isOwn: boolean): string {
  return [
    i18n.t('community:leaderboard.rank', { rank: formatNumber(row.rank) }),
    formatRowName(row, isOwn),
    i18n.t('community:leaderboard.points', { count: row.points, value: formatNumber(row.points) }),
    ...row.badges.map((code) => i18n.t(`community:badges.${code}.name`)),
  ].join(', ');
}

export function formatShortPoints({ points }: LeaderboardRow): string {
  return i18n.t('community:leaderboard.shortPoints', {
    count: points,
    value: formatNumber(points),
  });
}
