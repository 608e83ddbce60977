import type { Command } from 'commander';
import { migrateDatabase } from '../db/migrator.js';
import { loadBundledData } from '../importers/bundled-data.js';
import { getDatabaseUrl, runWithDatabase, type CommandContext } from './command-context.js';

export function registerMigrateCommand(program: Command, context: CommandContext): void {
  program
    .command('migrate')
    .description('apply pending migrations and load the bundled places, hotlines and cities')
    .action(async () => {
      const migrationNames = await migrateDatabase(getDatabaseUrl(context));
      for (const name of migrationNames) context.writeOutput(`applied ${name}\n`);
      await runWithDatabase(context, loadBundledData);
      context.writeOutput('the schema and the bundled data are up to date\n');
    });
}
