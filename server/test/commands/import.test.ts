import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createDatabase } from '../../src/db/database.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { createTestDatabase } from '../support/test-database.js';
import { runCommand } from './run-command.js';

const PLACES_CSV = 'name,kind,lat,lng\nSur,vet,1,2\n';

const databaseUrl = await createTestDatabase();
const database = createDatabase(databaseUrl);
const path = join(await createTemporaryDirectory(), 'input.csv');

afterAll(() => database.destroy());
beforeEach(async () => {
  await database.deleteFrom('places').execute();
  await database.deleteFrom('hotlines').execute();
});

async function runImport(command, content, ...options) {
  await writeFile(path, content);
  return runCommand(databaseUrl, command, path, ...options);
}

const listRows = (table) => database.selectFrom(table).selectAll().execute();

it('prints each skipped row and the totals', async () => {
  expect(await runImport('import-places', `${PLACES_CSV}Norte,vet,95,2`)).toEqual({
    stdout: 'skipped row 3 "Norte": lat 95 must be between -90 and 90\nimported 1, skipped 1\n',
    stderr: '',
    exitCode: 0,
  });
});

it('applies --kind, --country, --encoding and repeated --column options', async () => {
  const content = Buffer.from('Nombre;Teléfono;lat;lon\nLucía;2902 6495;-34,9;-56,2', 'latin1');
  const options = ['--kind', 'shelter', '--country', 'uy', '--encoding', 'windows-1252'];
  const columns = ['--column', 'name=Nombre', '--column', 'phone=Teléfono'];

  await runImport('import-places', content, ...options, ...columns);

  expect(await listRows('places')).toMatchObject([
    { name: 'Lucía', kind: 'shelter', phone: '+59829026495', lat: -34.9, lng: -56.2 },
  ]);
});

it('writes nothing with --dry-run', async () => {
  const { stdout } = await runImport('import-places', PLACES_CSV, '--dry-run');

  expect(stdout).toContain('imported 1, skipped 0');
  expect(await listRows('places')).toEqual([]);
});

it('exits with 1 when every row is skipped', async () => {
  expect(await runImport('import-places', 'name,lat,lng\nSur,1,2')).toMatchObject({
    stderr: `error: ${path} has no importable row\n`,
    exitCode: 1,
  });
});

it('exits with 1 and one line when the file is absent', async () => {
  expect(await runCommand(databaseUrl, 'import-places', 'absent.csv')).toMatchObject({
    stderr: expect.stringMatching(/^error: .*no such file.*absent\.csv.*\n$/),
    exitCode: 1,
  });
});

it.each([
  ['--kind', 'zoo'],
  ['--country', 'Uruguay'],
  ['--column', 'name'],
])('exits with 2 for %s %s', async (option, value) => {
  expect(await runImport('import-places', PLACES_CSV, option, value)).toMatchObject({
    stderr: expect.stringContaining(option),
    exitCode: 2,
  });
});

it('updates a hotline that is imported again', async () => {
  const header = 'name,phone,lat,lng,radius_meters\n';
  await runImport('import-hotlines', `${header}Chicago,311,41.84,-87.68,18000`);

  await runImport('import-hotlines', `${header}Chicago,312,41.84,-87.68,20000`);

  expect(await listRows('hotlines')).toMatchObject([{ phone: '312', radius_meters: 20_000 }]);
});
