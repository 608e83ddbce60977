import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/gateways/smtp-mailer.js';

const REFUSED_ADDRESS = 'refused@example.com';
const MAIL = { to: 'ayse@example.com', subject: 'Reset code', text: '123456' };

const deliveries = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, callback) =>
    password === 'secret' ? callback(null, { user: username }) : callback(new Error('refused')),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REFUSED_ADDRESS ? new Error(`no mailbox ${address}`) : null),
  async onData(stream, { envelope }, callback) {
    deliveries.push({
      from: envelope.mailFrom.address,
      recipients: envelope.rcptTo.map(({ address }) => address),
      message: await text(stream),
    });
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const createMailer = (password = 'secret') =>
  createSmtpMailer(
    `smtp://pawflare:${password}@127.0.0.1:${smtpServer.server.address().port}`,
    'support@pawflare.example',
  );

test('delivers a mail from the support address', async () => {
  await createMailer().send(MAIL);

  expect(deliveries.at(-1)).toEqual({
    from: 'support@pawflare.example',
    recipients: [MAIL.to],
    message: expect.stringMatching(/Subject: Reset code\r\n.*\r\n\r\n123456/s),
  });
});

test('rejects when the server refuses the credentials', async () => {
  await expect(createMailer('wrong').send(MAIL)).rejects.toThrow('EAUTH');
});

test("keeps a refused recipient's address out of the error", async () => {
  const error = await createMailer()
    .send({ ...MAIL, to: REFUSED_ADDRESS })
    .catch((reason) => reason);

  expect(error.message).toBe('SMTP delivery failed: code=EENVELOPE responseCode=550');
});
