import { Argument, InvalidArgumentError, type Command } from 'commander';
import type { UserRole } from '../db/database.generated.js';
import { emailSchema } from '../modules/auth/auth.schemas.js';
import { runWithDatabase, type CommandContext } from './command-context.js';

const ROLES: UserRole[] = ['user', 'moderator'];

export function registerSetRoleCommand(program: Command, context: CommandContext): void {
  program
    .command('set-role')
    .description('appoint or remove a moderator')
    .argument('<email>', 'e-mail address of an existing account', parseEmail)
    .addArgument(new Argument('<role>', 'new role').choices(ROLES))
    .action((email: string, role: UserRole) =>
      runWithDatabase(context, async (database) => {
        const { numUpdatedRows } = await database
          .updateTable('users')
          .set({ role })
          .where('email', '=', email)
          .executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n) throw new Error(`no account has the email ${email}`);
        context.writeOutput(`${email} now has the role ${role}\n`);
      }),
    );
}

function parseEmail(value: string): string {
  const { data: email } = emailSchema.safeParse(value);
  if (!email) throw new InvalidArgumentError('Expected an e-mail address.');
  return email;
}
