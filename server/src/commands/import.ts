import { InvalidArgumentError, Option, type Command } from 'commander';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import type { Database } from '../db/database.js';
import type { ColumnOverrides } from '../importers/columns.js';
import { parseHotlines } from '../importers/hotlines/parse-hotlines.js';
import { writeHotlines } from '../importers/hotlines/write-hotlines.js';
import type { ParseResult, WriteOptions } from '../importers/import.types.js';
import { parsePlaces, type PlaceParseOptions } from '../importers/places/parse-places.js';
import { writePlaces } from '../importers/places/write-places.js';
import { readTextFile } from '../importers/read-text-file.js';
import { PLACE_KINDS } from '../modules/places/places.schemas.js';
import { runWithDatabase, type CommandContext } from './command-context.js';

interface ImportOptions extends PlaceParseOptions {
  dryRun?: boolean;
  encoding: string;
}

interface Importer<Item> {
  parseText: (text: string, options: ImportOptions) => ParseResult<Item>;
  writeItems: (database: Database, items: Item[], options: WriteOptions) => Promise<void>;
}

export function registerImportCommands(program: Command, context: CommandContext): void {
  addCommonOptions(program.command('import-places'))
    .description('import vets and shelters')
    .argument('<file>', 'GeoJSON, Overpass JSON, or CSV with name, lat and lng')
    .addOption(new Option('--kind <kind>', 'kind of rows that state none').choices(PLACE_KINDS))
    .option('--country <code>', 'country of local phone numbers, e.g. UY', parseCountry)
    .action(createImportAction(context, { parseText: parsePlaces, writeItems: writePlaces }));

  addCommonOptions(program.command('import-hotlines'))
    .description('import emergency hotlines')
    .argument('<file>', 'CSV with name, phone, lat, lng and radius_meters')
    .action(createImportAction(context, { parseText: parseHotlines, writeItems: writeHotlines }));
}

function addCommonOptions(command: Command): Command {
  return command
    .option('--dry-run', 'check the file without connecting to the database')
    .option('--encoding <name>', 'text encoding, e.g. windows-1252', 'utf-8')
    .option('--column <field=header>', 'read a field from another header; repeatable', addColumn);
}

function createImportAction<Item>(context: CommandContext, importer: Importer<Item>) {
  return async (path: string, options: ImportOptions): Promise<void> => {
    const text = await readTextFile(path, options.encoding);
    const result = importer.parseText(text, options);
    const hasItems = result.items.length > 0;
    if (hasItems && !options.dryRun) {
      await runWithDatabase(context, (database) =>
        importer.writeItems(database, result.items, { isBundled: false }),
      );
    }
    context.writeOutput(formatResult(result));
    if (!hasItems) throw new Error(`${path} has no importable row`);
    if (options.dryRun) context.writeOutput('dry run: nothing was written\n');
  };
}

function formatResult({ items, skippedRows, warnings }: ParseResult<unknown>): string {
  return [
    ...skippedRows.map(({ label, cause }) => `skipped ${label}: ${cause}\n`),
    ...warnings.map(({ label, cause }) => `warning for ${label}: ${cause}\n`),
    `imported ${items.length}, skipped ${skippedRows.length}\n`,
  ].join('');
}

function parseCountry(value: string): CountryCode {
  const country = value.toUpperCase();
  if (!isSupportedCountry(country)) {
    throw new InvalidArgumentError('Expected a two-letter ISO 3166 code, e.g. UY.');
  }
  return country;
}

function addColumn(value: string, overrides?: ColumnOverrides): ColumnOverrides {
  const [, field, header] = /^([^=]+)=(.+)$/.exec(value) ?? [];
  if (!field || !header) throw new InvalidArgumentError('Expected field=header, e.g. name=Nombre.');
  return { ...overrides, [field]: header };
}
