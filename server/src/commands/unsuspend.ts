import type { Command } from 'commander';
import { parseEmailArgument, updateAccount } from './account.js';
import { runWithDatabase, type CommandContext } from './command-context.js';

export function registerUnsuspendCommand(program: Command, context: CommandContext): void {
  program
    .command('unsuspend')
    .description('lift a suspension, also after its moderation case has been deleted')
    .argument('<email>', 'e-mail address of an existing account', parseEmailArgument)
    .action((email: string) =>
      runWithDatabase(context, async (database) => {
        await updateAccount(database, email, { suspended: false });
        context.writeOutput(`${email} is not suspended\n`);
      }),
    );
}
