import type { Language } from '../../http/common.schemas.js';
import { defineJob } from '../../jobs/job.js';
import { findAccount } from '../users/users.repository.js';
import { issueResetCode } from './reset-codes.js';
import { createResetMail } from './reset-mail.js';

/** The code is generated here, so that the queue never holds it. */
export const sendResetCodeJob = defineJob<{ userId: string | null; language: Language }>({
  name: 'send_reset_code',
  maxAttempts: 5,
  queueName: 'mail',
  async run(context, { userId, language }) {
    const account = userId && (await findAccount(context.database, userId));
    if (!account || !context.mailer) return;
    const code = await issueResetCode(context, account);
    await context.mailer.send(createResetMail(account.email, code, language));
  },
});
