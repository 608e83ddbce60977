import type { AppContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { selectCitiesByWordPrefixes, selectNearestCities } from './cities.repository.js';
import type { City } from './cities.schemas.js';
import { createSearchWords } from './search-words.js';

export async function listCities(
  { database }: AppContext,
  { q, lat, lng }: { q?: string; lat?: number; lng?: number },
): Promise<City[]> {
  if (q !== undefined) {
    const prefixes = createSearchWords(q);
    return prefixes.length > 0 ? selectCitiesByWordPrefixes(database, prefixes) : [];
  }
  if (lat === undefined || lng === undefined) {
    throw new ProblemError('invalid_input', 'query must have q, or both lat and lng', {
      errors: { q: ['is required without lat and lng'] },
    });
  }
  return selectNearestCities(database, { lat, lng });
}
