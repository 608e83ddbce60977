import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { uuidSchema } from '../http/common.schemas.js';
import { ProblemError } from '../http/problem.js';

export const PAGE_SIZE = 20;

const MAX_SORT_VALUE = Date.UTC(9999, 0);
const cursorKeySchema = z.tuple([z.number().min(0).max(MAX_SORT_VALUE), uuidSchema]);

/** The sort value (epoch milliseconds, or a distance) and the id of a page's last row. */
export type CursorKey = z.infer<typeof cursorKeySchema>;

export interface Page<TRow> {
  rows: TRow[];
  next_cursor: string | null;
}

export function decodeCursor(cursor: string): CursorKey {
  try {
    return cursorKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ProblemError('invalid_input', 'cursor is not a next_cursor value', {
      errors: { cursor: ['must be the next_cursor of the previous page'] },
    });
  }
}

/** `rows` comes from a query limited to `PAGE_SIZE + 1`; the extra row proves a next page. */
export function createPage<TRow>(rows: TRow[], getKey: (row: TRow) => CursorKey): Page<TRow> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    next_cursor: lastRow
      ? Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url')
      : null,
  };
}

interface TimePagination {
  cursor: string | undefined;
  /** Must hold whole milliseconds, as every value from the clock does. */
  timeColumn: string;
  idColumn: string;
  /** Defaults to `desc`. */
  direction?: 'asc' | 'desc';
}

/** Runs `query` for one page, ordered by time and id. */
export async function paginateByTime<TDatabase, TTable extends keyof TDatabase, TRow>(
  query: SelectQueryBuilder<TDatabase, TTable, TRow>,
  { cursor, timeColumn, idColumn, direction = 'desc' }: TimePagination,
): Promise<Page<TRow>> {
  const time = sql.ref<Date>(timeColumn);
  const id = sql.ref<string>(idColumn);
  let pageQuery = query.orderBy(time, direction).orderBy(id, direction);
  if (cursor !== undefined) {
    const [lastTimeMs, lastId] = decodeCursor(cursor);
    const operator = direction === 'desc' ? '<' : '>';
    const lastKey = sql`(${new Date(lastTimeMs)}, ${lastId})`;
    pageQuery = pageQuery.where(sql`(${time}, ${id})`, operator, lastKey);
  }
  const rows = await pageQuery
    .select([time.as('cursor_time'), id.as('cursor_id')])
    .limit(sql.lit(PAGE_SIZE + 1))
    .$castTo<TRow & { cursor_time: Date; cursor_id: string }>()
    .execute();

  return createPage(rows, (row) => [row.cursor_time.getTime(), row.cursor_id]);
}
