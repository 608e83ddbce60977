import type { FieldValues } from '../import.types.js';

const ELEMENT_TYPES = ['node', 'way', 'relation'];
const OSM_ID_PATTERN = /^(node|way|relation|n|w|r)?\/?(\d{1,19})(?:[.,]0+)?$/;
const TYPED_ID_PATTERN = /^(node|way|relation)\/\d{1,19}$/;

/** Returns "node/123", or "123" when the row omits the element type, or null without an id. */
export function parseOsmId(
  { osm_id, osm_type = '', id = '' }: FieldValues<'osm_id' | 'osm_type' | 'id'>,
  addWarning: (cause: string) => void,
): string | null {
  if (TYPED_ID_PATTERN.test(id)) return id;
  // Any other value of a generic id column is usually a row number, which two files can share.
  if (!osm_id) return null;

  const [, prefix = osm_type.toLowerCase(), number] =
    OSM_ID_PATTERN.exec(osm_id.toLowerCase()) ?? [];
  if (!number) {
    addWarning(`osm_id ${JSON.stringify(osm_id)} is invalid and was omitted`);
    return null;
  }
  const elementType = ELEMENT_TYPES.find((type) => type === prefix || type[0] === prefix);
  return elementType ? `${elementType}/${number}` : number;
}

export function hasElementType(osmId: string): boolean {
  return osmId.includes('/');
}

/** Returns the other spellings that can denote the same element. */
export function listEquivalentOsmIds(osmId: string): string[] {
  return hasElementType(osmId)
    ? osmId.split('/').slice(1)
    : ELEMENT_TYPES.map((type) => `${type}/${osmId}`);
}
