import { expect, it } from 'vitest';
import { parseHotlines } from '../../src/importers/hotlines/parse-hotlines.js';

function parseRow({ phone = '311', radius = '18000' }) {
  return parseHotlines(`Name;Phone;Lat;Lon;Radius meters\nChicago;${phone};41,84;-87,68;${radius}`);
}

it('reads a hotline', () => {
  expect(parseRow({}).items).toEqual([
    { name: 'Chicago', phone: '311', lat: 41.84, lng: -87.68, radius_meters: 18_000 },
  ]);
});

it.each(['1950 5000', '416-338-7297', '0800 1234'])('keeps the local number %s', (phone) => {
  expect(parseRow({ phone }).items[0].phone).toBe(phone);
});

it('normalizes an international number', () => {
  expect(parseRow({ phone: '+49 (0)30 48479400' }).items[0].phone).toBe('+493048479400');
});

it.each(['', 'call us', '311 / 911', '311 - 911', '311.0', '+598 29', '*21#'])(
  'skips the phone "%s"',
  (phone) => {
    expect(parseRow({ phone }).skippedRows[0].cause).toMatch(/^phone /);
  },
);

it.each(['18,000', '18.000', '18 000', '18000.0', '18.000,00', '18000 m'])(
  'reads the radius %s as 18000',
  (radius) => {
    expect(parseRow({ radius }).items[0].radius_meters).toBe(18_000);
  },
);

it.each(['', '18', '18 km', '-18000', '5000001'])('skips the radius "%s"', (radius) => {
  expect(parseRow({ radius }).skippedRows[0].cause).toMatch(/^radius_meters /);
});

it('refuses a file without a radius column', () => {
  expect(() => parseHotlines('name,phone,lat,lng\nChicago,311,41.84,-87.68')).toThrow(
    '--column radius_meters=<header>',
  );
});
