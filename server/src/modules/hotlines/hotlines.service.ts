import type { AppContext } from '../../context.js';
import type { Coordinate } from '../../db/geography.js';
import { selectSmallestContainingHotline } from './hotlines.repository.js';
import type { Hotline } from './hotlines.schemas.js';

/** Returns the smallest circle that contains the position, else the operator's default number. */
export async function findHotline(
  { database, config }: Pick<AppContext, 'database' | 'config'>,
  position: Coordinate,
): Promise<Hotline> {
  const hotline = await selectSmallestContainingHotline(database, position);
  return hotline ?? { name: null, phone: config.defaultHotlinePhone };
}
