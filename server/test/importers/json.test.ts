import { describe, expect, it } from 'vitest';
import { parsePlaces } from '../../src/importers/places/parse-places.js';

const TAGS = { amenity: 'veterinary', name: 'Sur' };
const CENTER = { lat: 52.501, lng: 13.402 };
const CORNERS = [
  { lat: 52.5, lon: 13.4 },
  { lat: 52.5, lon: 13.404 },
  { lat: 52.502, lon: 13.404 },
];
const RING = [...CORNERS, CORNERS[0]].map(({ lat, lon }) => [lon, lat]);
const POINT = { type: 'Point', coordinates: [CENTER.lng, CENTER.lat] };

function parseFeature(feature, options = {}) {
  const features = [{ type: 'Feature', properties: TAGS, geometry: POINT, ...feature }];
  return parsePlaces(JSON.stringify({ type: 'FeatureCollection', features }), options);
}

const parseElements = (elements) => parsePlaces(JSON.stringify({ elements }));

describe('GeoJSON', () => {
  it.each([
    POINT,
    { type: 'LineString', coordinates: RING },
    { type: 'Polygon', coordinates: [RING] },
    { type: 'MultiPolygon', coordinates: [[RING]] },
    { type: 'GeometryCollection', geometries: [POINT] },
  ])('takes the centre of a $type', (geometry) => {
    expect(parseFeature({ geometry }).items).toMatchObject([CENTER]);
  });

  it.each([
    [null, 'geometry is missing'],
    [{ type: 'Polygon', coordinates: [] }, 'geometry has no coordinates'],
    [{ type: 'Point', coordinates: [13.4, null] }, 'must be [lng, lat] numbers'],
    [{ type: 'Point', coordinates: [1491681, 6891041] }, 'lat 6891041 must be between'],
    [{ type: 'LineString', coordinates: [...RING, [15, 52.5]] }, 'spans more than 1 degree'],
  ])('skips the geometry %j', (geometry, expectedCause) => {
    expect(parseFeature({ geometry }).skippedRows[0].cause).toContain(expectedCause);
  });

  it('reads the OSM id of a feature', () => {
    expect(parseFeature({ id: 'way/7' }).items[0].osm_id).toBe('way/7');
  });

  it('reads other property names through column overrides', () => {
    const options = { kind: 'vet', column: { name: 'nombre' } };

    const { items } = parseFeature({ properties: { NOMBRE: 'Norte' } }, options);

    expect(items[0].name).toBe('Norte');
  });

  it('removes NUL characters, which PostgreSQL rejects', () => {
    expect(parseFeature({ properties: { ...TAGS, name: 'S\0ur' } }).items[0].name).toBe('Sur');
  });

  it('replaces lone surrogates, which PostgreSQL rejects', () => {
    const { items } = parseFeature({ properties: { ...TAGS, name: 'Sur\uD83D' } });

    expect(items[0].name).toBe('Sur\uFFFD');
  });
});

describe('Overpass JSON', () => {
  const nodes = CORNERS.map((corner, index) => ({ type: 'node', id: index + 1, ...corner }));
  const way = { type: 'way', id: 9, nodes: [1, 2, 3, 1], tags: TAGS };

  it('reads a node', () => {
    const { items } = parseElements([{ ...nodes[0], tags: TAGS }]);

    expect(items).toMatchObject([{ name: 'Sur', lat: 52.5, lng: 13.4, osm_id: 'node/1' }]);
  });

  it.each([
    ['center', { lat: CENTER.lat, lon: CENTER.lng }],
    ['bounds', { minlat: 52.5, minlon: 13.4, maxlat: 52.502, maxlon: 13.404 }],
    ['geometry', CORNERS],
  ])('takes the centre of a way from its %s', (key, value) => {
    expect(parseElements([{ ...way, [key]: value }]).items).toMatchObject([CENTER]);
  });

  it('resolves the node references of a way', () => {
    expect(parseElements([way, ...nodes]).items).toMatchObject([{ ...CENTER, osm_id: 'way/9' }]);
  });

  it('resolves the members of a relation', () => {
    const relation = { type: 'relation', id: 4, members: [{ type: 'way', ref: 9 }], tags: TAGS };

    const { items } = parseElements([relation, { ...way, tags: undefined }, ...nodes]);

    expect(items).toMatchObject([{ ...CENTER, osm_id: 'relation/4' }]);
  });

  it('does not count the vertices of a way as skipped rows', () => {
    const entrance = { ...nodes[0], tags: { entrance: 'main' } };

    expect(parseElements([way, entrance, ...nodes.slice(1)]).skippedRows).toEqual([]);
  });

  it('skips a way whose nodes are absent and names the query option', () => {
    expect(parseElements([way]).skippedRows[0].cause).toContain('out center');
  });

  it('refuses a result that a timeout truncated', () => {
    const text = JSON.stringify({ elements: [], remark: 'runtime error: Query timed out' });

    expect(() => parsePlaces(text)).toThrow('incomplete');
  });
});

it.each([
  ['{"type": "FeatureCollection", "features": [', 'invalid JSON'],
  ['[{"name": "Sur"}]', 'expected GeoJSON or Overpass JSON'],
  ['{"elements": [{"type": "node", "id": "x"}]}', 'invalid Overpass JSON: elements.0.id'],
])('refuses the document %s', (text, expectedMessage) => {
  expect(() => parsePlaces(text)).toThrow(expectedMessage);
});
