import type { TestUser } from './test-user.js';

export async function blockUser(blocker: TestUser, blocked: { id: string }): Promise<void> {
  await blocker.post('/blocks').send({ blocked_id: blocked.id }).expect(201);
}
