import type { Mail, Mailer } from '../../src/gateways/mailer.js';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  constructor(private readonly onSend?: (mail: Mail) => void) {}

  send(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.onSend?.(mail);
    return Promise.resolve();
  }
}
