import { Command, CommanderError } from 'commander';
import pg from 'pg';
import { isDatabaseUnavailable } from '../db/database-errors.js';
import { registerImportCommands } from './import.js';
import type { CommandContext } from './command-context.js';
import { registerDeleteAccountCommand } from './delete-account.js';
import { registerMigrateCommand } from './migrate.js';
import { registerSetRoleCommand } from './set-role.js';
import { registerUnsuspendCommand } from './unsuspend.js';

const EXIT_SUCCESS = 0;
const EXIT_FAILURE = 1;
const EXIT_USAGE_ERROR = 2;

/** Runs one command and returns the exit code. */
export async function runCli(args: readonly string[], context: CommandContext): Promise<number> {
  const program = new Command('npm run cli --')
    .description('Administers a Pawflare server. Connects to the database of DATABASE_URL.')
    .configureOutput({ writeOut: context.writeOutput, writeErr: context.writeError })
    .exitOverride();
  registerMigrateCommand(program, context);
  registerSetRoleCommand(program, context);
  registerUnsuspendCommand(program, context);
  registerDeleteAccountCommand(program, context);
  registerImportCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return EXIT_SUCCESS;
  } catch (error) {
    // Commander has already printed its help or its message.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_SUCCESS : EXIT_USAGE_ERROR;
    }
    if (!(error instanceof Error)) throw error;
    context.writeError(`error: ${describeError(error)}\n`);
    return EXIT_FAILURE;
  }
}

function describeError(error: Error): string {
  if (error instanceof pg.DatabaseError) return `PostgreSQL: ${error.message}`;
  // A refused connection to a dual-stack host is an AggregateError with an empty message.
  const message = error instanceof AggregateError ? error.errors.join('; ') : error.message;
  return isDatabaseUnavailable(error) ? `cannot connect to DATABASE_URL: ${message}` : message;
}
