import { randomUUID } from 'node:crypto';
import { CENTER } from './reports.js';
import type { TestUser } from './test-user.js';

/** Registers a device at CENTER with alerts on, and returns its push token. */
export async function registerDevice(user: TestUser, overrides: object = {}): Promise<string> {
  const device = { push_token: randomUUID(), ...CENTER, alerts_on: true, ...overrides };
  await user.put(`/devices/${randomUUID()}`).send(device).expect(200);
  return device.push_token;
}
