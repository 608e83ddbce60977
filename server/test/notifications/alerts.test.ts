import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { alertNearbyUsersJob } from '../../src/modules/notifications/notifications.jobs.js';
import { alertNearbyUsers } from '../../src/modules/notifications/notify.js';
import { blockUser } from '../support/blocks.js';
import { registerDevice } from '../support/devices.js';
import { CENTER, insertLostPets, offsetNorth, postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();
const { pushGateway } = server;
let owner, volunteer;

beforeEach(async () => {
  owner = await createTestUser(server);
  volunteer = await createTestUser(server);
});

async function listAlertedTokens(reportOverrides = {}) {
  await postReport(owner, reportOverrides);
  await server.runQueuedJobs();
  return pushGateway.sends.flatMap((send) => send.tokenList);
}

async function listInboxItems(user) {
  return (await user.get('/notifications').expect(200)).body.items;
}

describe('the recipients of an alert', () => {
  it('include a device at 4,999 m but not one at 5,001 m', async () => {
    const nearToken = await registerDevice(volunteer, offsetNorth(CENTER, 4999));
    await registerDevice(await createTestUser(server), offsetNorth(CENTER, 5001));

    expect(await listAlertedTokens()).toEqual([nearToken]);
  });

  it('include a device across the antimeridian', async () => {
    const token = await registerDevice(volunteer, { lat: -17, lng: -179.99 });

    expect(await listAlertedTokens({ lat: -17, lng: 179.99 })).toEqual([token]);
  });

  it.each([1000, 3000])('follow a radius of %i m, also for an emergency', async (radius) => {
    const preferences = { alert_radius_meters: radius };
    const nearToken = await registerDevice(volunteer, {
      ...preferences,
      ...offsetNorth(CENTER, radius - 1),
    });
    await registerDevice(volunteer, { ...preferences, ...offsetNorth(CENTER, radius + 1) });

    expect(await listAlertedTokens({ is_emergency: true })).toEqual([nearToken]);
  });

  it('follow the need filter', async () => {
    const token = await registerDevice(volunteer, { alert_need_types: ['adoption'] });
    await registerDevice(volunteer, { alert_need_types: ['health', 'food_water'] });

    expect(await listAlertedTokens({ need: 'adoption' })).toEqual([token]);
  });

  it('ignore the need filter for an emergency', async () => {
    const token = await registerDevice(volunteer, { alert_need_types: [] });

    expect(await listAlertedTokens({ is_emergency: true })).toEqual([token]);
  });

  it.each([
    ['the owner', () => registerDevice(owner)],
    ['a device with alerts off', () => registerDevice(volunteer, { alerts_on: false })],
    ['a device without a position', () => registerDevice(volunteer, { lat: null, lng: null })],
  ])('exclude %s', async (_title, register) => {
    await register();

    expect(await listAlertedTokens()).toEqual([]);
  });

  it.each([
    ['has blocked the owner', () => blockUser(volunteer, owner)],
    ['is blocked by the owner', () => blockUser(owner, volunteer)],
    [
      'is suspended',
      () =>
        server.database
          .updateTable('users')
          .set({ suspended: true })
          .where('id', '=', volunteer.id)
          .execute(),
    ],
  ])('exclude a user who %s', async (_title, arrange) => {
    await registerDevice(volunteer);
    await arrange();

    expect(await listAlertedTokens()).toEqual([]);
  });

  it('are only the devices that opted in, for a notice', async () => {
    const token = await registerDevice(volunteer, { lost_pet_alerts_on: true });
    await registerDevice(await createTestUser(server));
    const [lostPetId] = await insertLostPets(server, owner, [{}]);

    await alertNearbyUsers(server.context, server.database, {
      type: 'lost_pet_nearby',
      actorId: owner.id,
      lostPetId,
    });
    await server.runQueuedJobs();

    expect(pushGateway.sends).toMatchObject([
      {
        tokenList: [token],
        title: 'Have you seen Mishi?',
        data: { subject_type: 'lost_pet', subject_id: lostPetId },
      },
    ]);
  });
});

describe('the delivery of an alert', () => {
  it('pushes the id of the inbox row and the subject', async () => {
    await registerDevice(volunteer);
    const report = await postReport(owner);
    await server.runQueuedJobs();

    const [{ id }] = await listInboxItems(volunteer);
    expect(pushGateway.sends[0].data).toEqual({
      id,
      type: 'report_nearby',
      subject_type: 'report',
      subject_id: report.id,
    });
  });

  it("pushes in each device's language and adds one inbox row per user", async () => {
    const spanishToken = await registerDevice(volunteer, { language: 'es' });
    const turkishToken = await registerDevice(volunteer, { language: 'tr' });
    await listAlertedTokens({ is_emergency: true });

    expect(
      Object.fromEntries(pushGateway.sends.map((send) => [send.title, send.tokenList])),
    ).toEqual({
      'Emergencia cerca de ti': [spanishToken],
      'Yakında acil durum var': [turkishToken],
    });
    expect(await listInboxItems(volunteer)).toHaveLength(1);
  });

  it('skips a report that was withdrawn before the job ran', async () => {
    await registerDevice(volunteer);
    const { id } = await postReport(owner);
    await owner.post(`/reports/${id}/withdraw`).expect(200);
    await server.runQueuedJobs();

    expect(pushGateway.sends).toEqual([]);
  });

  it('adds no second inbox row when the job runs again', async () => {
    await registerDevice(volunteer);
    await listAlertedTokens();

    await alertNearbyUsersJob.run(server.context, { eventId: pushGateway.sends[0].data.id });

    expect(await listInboxItems(volunteer)).toHaveLength(1);
  });

  it('sends each of 2,500 devices once, in batches of at most 500, when one batch fails', async () => {
    await sql`
      INSERT INTO devices (id, user_id, push_token, last_lat, last_lng, alerts_on, updated_at)
      SELECT gen_random_uuid(), ${volunteer.id}, index, ${CENTER.lat}, ${CENTER.lng}, true, ${server.clock.now()}
      FROM generate_series(1, 2500) AS index
    `.execute(server.database);
    pushGateway.failNextSends(1);

    const tokens = await listAlertedTokens();

    expect(tokens).toHaveLength(2500);
    expect(new Set(tokens).size).toBe(2500);
    expect(Math.max(...pushGateway.sends.map((send) => send.tokenList.length))).toBe(500);
  });
});

describe('a failed send', () => {
  async function attemptAlert(failureCount) {
    await registerDevice(volunteer);
    pushGateway.failNextSends(failureCount);
    await postReport(owner);
    for (let round = 0; round < 5; round++) await server.attemptQueuedJobs();
  }

  it('is delivered by the second retry', async () => {
    await attemptAlert(2);

    expect(pushGateway.sends).toHaveLength(1);
  });

  it('is dropped after two retries, and the inbox row stays', async () => {
    await attemptAlert(10);

    expect(pushGateway.failedSends).toHaveLength(3);
    expect(await listInboxItems(volunteer)).toHaveLength(1);
  });
});
