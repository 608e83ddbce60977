import { describe, expect, it } from 'vitest';
import { parsePlaces } from '../../src/importers/places/parse-places.js';

const EXPECTED_PLACE = {
  name: 'Clínica Sur',
  kind: 'vet',
  lat: -34.906,
  lng: -56.176,
  phone: null,
  address: null,
  opening_hours: null,
  osm_id: null,
};

const parseVets = (text, options = {}) => parsePlaces(text, { kind: 'vet', ...options });

describe('CSV dialects', () => {
  it.each([
    ['commas', 'name,lat,lng\nClínica Sur,-34.906,-56.176\n'],
    ['semicolons and decimal commas', 'name;lat;lng\nClínica Sur;-34,906;-56,176'],
    ['quoted decimal commas', 'name,lat,lng\nClínica Sur,"-34,906","-56,176"'],
    ['tabs and an empty cell', 'name\tphone\tlat\tlng\nClínica Sur\t\t-34.906\t-56.176'],
    ['mixed line endings', 'name,lat,lng\r\nClínica Sur,-34.906,-56.176\n'],
    ['uppercase long headers', 'NAME,Latitude,LONGITUDE\nClínica Sur,-34.906,-56.176'],
    ['lon before lat', 'lon,lat,name\n-56.176,-34.906,Clínica Sur'],
    ['spaces around cells', 'name, lat , lng\n "Clínica Sur", -34.906 , -56.176'],
    ['empty rows', '\nname;lat;lng\n;;\n\nClínica Sur;-34.906;-56.176\n;;\n'],
    ['a title above the header', 'Vets, "2026";;\n\nname;lat;lng\nClínica Sur;-34,906;-56,176'],
    ['a separator hint', 'sep=;\nname;lat;lng\nClínica Sur;-34,906;-56,176'],
    ['a trailing delimiter', 'name,lat,lng\nClínica Sur,-34.906,-56.176,'],
    ['Unicode minus signs', 'name,lat,lng\nClínica Sur,−34.906,−56.176'],
    ['decomposed accents', 'name,lat,lng\nCli\u0301nica Sur,-34.906,-56.176'],
  ])('reads %s', (_dialect, text) => {
    expect(parseVets(text)).toEqual({ items: [EXPECTED_PLACE], skippedRows: [], warnings: [] });
  });

  it('reads other headers through column overrides', () => {
    const column = { name: 'Nombre', lat: 'y', lng: 'X' };

    const { items } = parseVets('name,NOMBRE,X,Y\nOwner,Clínica Sur,-56.176,-34.906', { column });

    expect(items).toEqual([EXPECTED_PLACE]);
  });

  it('keeps quotes inside an unquoted cell', () => {
    expect(parseVets('name,lat,lng\nVet "Sur",1,2').items[0].name).toBe('Vet "Sur"');
  });

  it('reads a quoted cell with a line break', () => {
    const { items } = parseVets('name,lat,lng,address\nVet,1,2,"Colonia 1\nCentro"');

    expect(items[0].address).toBe('Colonia 1 Centro');
  });
});

describe('invalid CSV files', () => {
  it.each([
    ['an empty file', '', 'no rows'],
    ['a missing column', 'Nombre,lat,lng\nVet,1,2', 'pass --column name=<header>'],
    ['a repeated column', 'name,lat,lng,Lat\nVet,1,2,3', 'column "lat" appears twice'],
    ['a quote that is open at the end', 'name,lat,lng\n"A,1,2\nB,3,4', 'Quote Not Closed'],
    ['a quote that a later row closes', 'name,lat,lng\n"A,1,2\n"B",3,4', 'row 2 has an unclosed'],
  ])('refuses %s', (_fault, text, expectedMessage) => {
    expect(() => parseVets(text)).toThrow(expectedMessage);
  });

  it('refuses an override of an unknown field', () => {
    expect(() => parseVets('name,lat,lng', { column: { title: 'name' } })).toThrow(
      '--column field "title" must be one of',
    );
  });

  it('refuses an override whose header is absent', () => {
    expect(() => parseVets('name,lat,lng', { column: { phone: 'Teléfono' } })).toThrow(
      'the file has no column "Teléfono"',
    );
  });
});

describe('skipped rows', () => {
  it.each([
    [',1,2', 'name is missing'],
    [`${'x'.repeat(201)},1,2`, 'name has 201 characters'],
    ['Vet,,2', 'lat is missing'],
    ['Vet,91,2', 'lat 91 must be between -90 and 90'],
    ['Vet,1,-181', 'lng -181 must be between -180 and 180'],
    ['Vet,34.9 S,2', 'lat "34.9 S" is not a number'],
    ['Vet,52.495.684,2', 'lat "52.495.684" is not a number'],
    ['Vet,0x10,2', 'lat "0x10" is not a number'],
    ['Vet,0,0', 'lat and lng are both 0'],
    ['Vet,52,5,13,4', '5 cells for 3 columns'],
    ['VALID,5,6', 'duplicate of row 2'],
  ])('skips %s and imports the other row', (row, expectedCause) => {
    const { items, skippedRows } = parseVets(`name,lat,lng\nValid,5,6\n${row}`);

    expect(items).toMatchObject([{ name: 'Valid' }]);
    expect(skippedRows).toMatchObject([{ cause: expect.stringContaining(expectedCause) }]);
  });

  it('counts the title and empty rows in the row number', () => {
    const { skippedRows } = parseVets('Vets\n\nname,lat,lng\n\nSur,north,2');

    expect(skippedRows[0].label).toBe('row 5 "Sur"');
  });
});
