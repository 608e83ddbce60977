import { sql, type Expression } from 'kysely';

/** The text of `Date.toISOString`, which saves parsing and formatting a `Date` for each row. */
export function formatTimestamp<TText extends string | null = string>(time: Expression<unknown>) {
  return sql<TText>`to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
