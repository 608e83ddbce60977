import type { PushGateway } from '../../src/gateways/push-gateway.js';
import type { PushData } from '../../src/modules/notifications/notifications.schemas.js';

export interface RecordedPush {
  tokenList: string[];
  title: string;
  body: string;
  data: PushData;
}

export class FakePushGateway implements PushGateway {
  readonly sends: RecordedPush[] = [];
  readonly failedSends: RecordedPush[] = [];
  private remainingFailureCount = 0;

  failNextSends(count: number): void {
    this.remainingFailureCount = count;
  }

  reset(): void {
    this.sends.length = 0;
    this.failedSends.length = 0;
    this.remainingFailureCount = 0;
  }

  send(tokenList: string[], title: string, body: string, data: PushData): Promise<void> {
    const push = { tokenList, title, body, data };
    if (this.remainingFailureCount > 0) {
      this.remainingFailureCount--;
      this.failedSends.push(push);
      return Promise.reject(new Error('simulated push failure'));
    }
    this.sends.push(push);
    return Promise.resolve();
  }
}
