import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext } from '@playwright/test';
import type { SignUpRequest } from '@/types/api.types';
import { TEST_PASSWORD } from '../../server/dev/seed/test-logins';
import { TestUser } from './test-user';

/** The worker's API process, emptied before each test. */
export class TestApi {
  /** How far the server's clock is ahead of real time. */
  clockOffsetMs = 0;

  constructor(
    readonly url: string,
    readonly http: APIRequestContext,
  ) {}

  private async sendCommand(command: string, data: object): Promise<void> {
    await expect(await this.http.post(`/test/${command}`, { data, timeout: 120_000 })).toBeOK();
  }

  /** Deletes all users and their content. `seed` then loads the demo data. */
  async resetData({ seed = false } = {}): Promise<void> {
    await this.sendCommand('reset', { seed });
    this.clockOffsetMs = 0;
  }

  /** Moves only the server's clock, and runs the jobs that are due. See the `advanceTime` fixture. */
  async advanceClock(milliseconds: number): Promise<void> {
    await this.sendCommand('clock/advance', { milliseconds });
    this.clockOffsetMs += milliseconds;
  }

  async readMail(): Promise<{ to: string; subject: string; text: string }[]> {
    return (await this.http.get('/test/mail')).json();
  }

  async createUser({
    role,
    ...fields
  }: Partial<SignUpRequest> & { role?: 'moderator' } = {}): Promise<TestUser> {
    const data = {
      email: `${randomUUID()}@example.com`,
      password: TEST_PASSWORD,
      first_name: 'Ana',
      last_name: 'Silva',
      ...fields,
    };
    await expect(await this.http.post('/auth/signup', { data })).toBeOK();
    if (role) await this.sendCommand('set-role', { email: data.email, role });
    return this.signIn(data.email, data.password);
  }

  /** Has a new moderator flag and suspend `user`. */
  async suspendUser({ id }: TestUser): Promise<void> {
    const moderator = await this.createUser({ role: 'moderator' });
    await moderator.request('post', '/flags', {
      target_type: 'user',
      target_id: id,
      reason: 'spam',
    });
    const { items } = await moderator.request('get', '/flags');
    const flag = items.find(({ target_id }: { target_id: string }) => target_id === id);
    await moderator.request('post', `/flags/${flag.id}/resolve`, { action: 'suspend' });
  }

  /** Signs in an existing user, such as one of the demo data's test logins. */
  signIn(email: string, password: string = TEST_PASSWORD): Promise<TestUser> {
    return TestUser.signIn(this.http, { email, password });
  }
}
