import type { Command } from 'commander';
import { systemClock } from '../clock.js';
import { deleteAccount } from '../modules/users/account-deletion.js';
import { findCredentialsByEmail } from '../modules/users/users.repository.js';
import { runWithDatabase, type CommandContext } from './command-context.js';
import { parseEmailArgument } from './account.js';

export function registerDeleteAccountCommand(program: Command, context: CommandContext): void {
  program
    .command('delete-account')
    .description("delete an account and its content for good, at its owner's request")
    .argument('<email>', 'e-mail address of an existing account', parseEmailArgument)
    .action((email: string) =>
      runWithDatabase(context, async (database) => {
        const user = await findCredentialsByEmail(database, email);
        if (!user) throw new Error(`no account has the email ${email}`);
        await deleteAccount({ database, clock: systemClock }, user.id);
        context.writeOutput(`deleted the account of ${email}\n`);
      }),
    );
}
