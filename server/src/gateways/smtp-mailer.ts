import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.js';

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: 'Pawflare', address: senderAddress };
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The original message can quote the recipient's address, which must stay out of logs.
          throw new Error(
            `SMTP delivery failed: code=${error.code} responseCode=${error.responseCode}`,
          );
        });
    },
  };
}
