import { createNameAndCoordinateKey, type NamedCoordinate } from '../values.js';
import { listEquivalentOsmIds } from './osm-id.js';

interface PlaceIdentity extends NamedCoordinate {
  osm_id: string | null;
}

/**
 * Pairs each imported place with the stored place that it updates: by OSM id, else by name and
 * coordinates. Different OSM ids never match, and a stored place matches at most once.
 */
export function matchPlaces<Imported extends PlaceIdentity, Stored extends PlaceIdentity>(
  importedPlaces: readonly Imported[],
  storedPlaces: readonly Stored[],
): Map<Imported, Stored> {
  const storedByOsmId = new Map(storedPlaces.map((stored) => [stored.osm_id, stored]));
  const storedByKey = new Map<string, Stored[]>();
  for (const stored of storedPlaces) {
    const key = createNameAndCoordinateKey(stored);
    storedByKey.set(key, [...(storedByKey.get(key) ?? []), stored]);
  }

  const findBySameOsmId = ({ osm_id }: Imported) => (osm_id ? [storedByOsmId.get(osm_id)] : []);
  const findByEquivalentOsmId = ({ osm_id }: Imported) =>
    osm_id ? listEquivalentOsmIds(osm_id).map((osmId) => storedByOsmId.get(osmId)) : [];
  const findByNameAndCoordinate = (place: Imported) =>
    (storedByKey.get(createNameAndCoordinateKey(place)) ?? []).filter(
      (stored) => !stored.osm_id || !place.osm_id,
    );

  const matches = new Map<Imported, Stored>();
  const unmatched = new Set(storedPlaces);
  for (const findCandidates of [findBySameOsmId, findByEquivalentOsmId, findByNameAndCoordinate]) {
    for (const place of importedPlaces) {
      if (matches.has(place)) continue;
      const stored = findCandidates(place).find((item) => item && unmatched.has(item));
      if (!stored) continue;
      matches.set(place, stored);
      unmatched.delete(stored);
    }
  }
  return matches;
}
