import { Argument, type Command } from 'commander';
import type { UserRole } from '../db/database.generated.js';
import { parseEmailArgument, updateAccount } from './account.js';
import { runWithDatabase, type CommandContext } from './command-context.js';

const ROLES: UserRole[] = ['user', 'moderator'];

export function registerSetRoleCommand(program: Command, context: CommandContext): void {
  program
    .command('set-role')
    .description('appoint or remove a moderator')
    .argument('<email>', 'e-mail address of an existing account', parseEmailArgument)
    .addArgument(new Argument('<role>', 'new role').choices(ROLES))
    .action((email: string, role: UserRole) =>
      runWithDatabase(context, async (database) => {
        await updateAccount(database, email, { role });
        context.writeOutput(`${email} now has the role ${role}\n`);
      }),
    );
}
