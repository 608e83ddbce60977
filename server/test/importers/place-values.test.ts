import { describe, expect, it } from 'vitest';
import { normalizePhone } from '../../src/importers/phone.js';
import { parsePlaces } from '../../src/importers/places/parse-places.js';

function parseRow(values, options = { kind: 'vet' }) {
  const row = { name: 'Sur', lat: 1, lng: 2, ...values };
  return parsePlaces(`${Object.keys(row).join('|')}\n${Object.values(row).join('|')}`, options);
}

describe('kind', () => {
  it.each([
    [{ kind: 'Shelter' }, 'shelter'],
    [{ kind: 'Animal shelter' }, 'shelter'],
    [{ amenity: 'animal_shelter' }, 'shelter'],
    [{ amenity: 'animal_boarding;animal_shelter' }, 'shelter'],
    [{ amenity: 'veterinary' }, 'vet'],
  ])('reads %o as %s', (values, expectedKind) => {
    expect(parseRow(values, {}).items[0].kind).toBe(expectedKind);
  });

  it('prefers the kind of the row to the default', () => {
    expect(parseRow({ kind: 'shelter' }, { kind: 'vet' }).items[0].kind).toBe('shelter');
  });

  it('skips amenity=shelter, which is a bus shelter', () => {
    expect(parseRow({ amenity: 'shelter' }).skippedRows[0].cause).toContain('amenity "shelter"');
  });

  it('names --kind when a row has no kind', () => {
    expect(parseRow({}, {}).skippedRows[0].cause).toContain('--kind');
  });
});

describe('phone', () => {
  it.each([
    ['+598 2902 6495', undefined, '+59829026495'],
    ['2902 6495', 'UY', '+59829026495'],
    ['+49 (0)30 48479400', 'UY', '+493048479400'],
    ['0049304127357', 'DE', '+49304127357'],
    ['030/4127357', 'DE', '+49304127357'],
    ['+49 30 / 4127357', undefined, '+49304127357'],
    ['+49 3302/209121', undefined, '+493302209121'],
    ['030 4127357 / 030 4343116', 'DE', '+49304127357'],
    ['29026495;095063414', 'UY', '+59829026495'],
    ['2902 6495 - 2200 2912', 'UY', '+59829026495'],
    ['Tel: 2902 6495 o 2200 2912', 'UY', '+59829026495'],
    ['+598 2902 6495 +598 2200 2912', undefined, '+59829026495'],
    ['123, +598 2902 6495', undefined, '+59829026495'],
    ['+1 410-641-1841 ext. 12', undefined, '+14106411841'],
  ])('normalizes %s with country %s', (field, country, expectedPhone) => {
    expect(normalizePhone(field, country)).toBe(expectedPhone);
  });

  it.each(['n/a', '+598 29', '5.98E+10'])('rejects %s', (field) => {
    expect(normalizePhone(field, 'UY')).toBeUndefined();
  });

  it('imports a place without its local number and names --country', () => {
    const { items, warnings } = parseRow({ phone: '2902 6495' });

    expect(items[0].phone).toBeNull();
    expect(warnings[0].cause).toContain('--country');
  });

  it('prefers the country of the row to the default', () => {
    const values = { phone: '2902 6495', 'addr:country': 'UY' };

    expect(parseRow(values, { kind: 'vet', country: 'DE' }).items[0].phone).toBe('+59829026495');
  });

  it('reads contact:phone when phone is empty', () => {
    const { items } = parseRow({ phone: '', 'contact:phone': '+598 2902 6495' });

    expect(items[0].phone).toBe('+59829026495');
  });
});

describe('address and opening hours', () => {
  it('joins the OpenStreetMap address tags', () => {
    const values = { 'addr:street': 'Colonia', 'addr:housenumber': 12, 'addr:city': 'Montevideo' };

    expect(parseRow(values).items[0].address).toBe('Colonia 12, Montevideo');
  });

  it('omits a house number without a street', () => {
    expect(parseRow({ 'addr:housenumber': 12 }).items[0].address).toBeNull();
  });

  it('keeps the opening hours as written', () => {
    const { items } = parseRow({ 'Opening Hours': 'Mo-Fr 09:00-18:00' });

    expect(items[0].opening_hours).toBe('Mo-Fr 09:00-18:00');
  });
});

describe('OSM id', () => {
  it.each([
    [{ '@id': 'way/12' }, 'way/12'],
    [{ '@id': 12, '@type': 'relation' }, 'relation/12'],
    [{ osm_id: 'n12' }, 'node/12'],
    [{ osmid: '12.0' }, '12'],
    [{ id: 'node/12' }, 'node/12'],
    [{ id: 12 }, null],
  ])('reads %o as %s', (values, expectedId) => {
    expect(parseRow(values).items[0].osm_id).toBe(expectedId);
  });

  it('warns about an id that a spreadsheet rounded', () => {
    expect(parseRow({ osm_id: '1.25E+10' }).warnings[0].cause).toContain('osm_id "1.25E+10"');
  });
});
