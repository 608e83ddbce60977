import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { deleteMediaFilesJob } from '../../src/modules/media/media.jobs.js';
import { uploadPhoto } from '../support/photos.js';
import { createReportRequest, postReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/test-user.js';

const server = await startTestServer();

async function sendReport(user, storageKeys) {
  return user.post('/reports').send(await createReportRequest(user, { storage_keys: storageKeys }));
}

test("refuses another user's upload", async () => {
  const storageKey = await uploadPhoto(await createTestUser(server));

  const response = await sendReport(await createTestUser(server), [storageKey]);

  expect(response.body.code).toBe('media_not_found');
});

test('attaches an upload once under concurrency', async () => {
  const user = await createTestUser(server);
  const storageKeys = [await uploadPhoto(user)];

  const responses = await Promise.all([
    sendReport(user, storageKeys),
    sendReport(user, storageKeys),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
});

test('reorders, adds and removes photos in one edit', async () => {
  const user = await createTestUser(server);
  const [first, second, third, added] = await Promise.all(
    [1, 2, 3, 4].map(() => uploadPhoto(user)),
  );
  const report = await postReport(user, { storage_keys: [first, second, third] });

  const { body } = await user
    .patch(`/reports/${report.id}`)
    .send({ storage_keys: [third, added, first] })
    .expect(200);

  expect(body.photos.map((photo) => photo.storage_key)).toEqual([third, added, first]);
});

test('deletes the files of a photo that an edit removed', async () => {
  const user = await createTestUser(server);
  const [keptKey, removedKey] = [await uploadPhoto(user), await uploadPhoto(user)];
  const report = await postReport(user, { storage_keys: [keptKey, removedKey] });

  await user
    .patch(`/reports/${report.id}`)
    .send({ storage_keys: [keptKey] })
    .expect(200);
  await server.runPeriodicJobs();

  expect((await server.listMediaFiles()).sort()).toEqual([
    `${keptKey}-full.jpg`,
    `${keptKey}-thumbnail.jpg`,
  ]);
});

test.each([
  [DAY_MS - 1, 2],
  [DAY_MS, 0],
])('an unattached upload that is %i ms old has %i files', async (ageMs, fileCount) => {
  await uploadPhoto(await createTestUser(server));
  server.clock.advance(ageMs);

  await server.runPeriodicJobs();

  expect(await server.listMediaFiles()).toHaveLength(fileCount);
});

test('keeps an attached photo past 24 hours', async () => {
  await postReport(await createTestUser(server));
  server.clock.advance(DAY_MS);

  await server.runPeriodicJobs();

  expect(await server.listMediaFiles()).toHaveLength(2);
});

test('deletes a file on the next run after the media store failed', async () => {
  await uploadPhoto(await createTestUser(server));
  server.clock.advance(DAY_MS);
  vi.spyOn(server.context.mediaStore, 'delete').mockRejectedValueOnce(new Error('store failure'));
  await expect(server.runPeriodicJobs()).rejects.toThrow('store failure');

  await server.runPeriodicJobs();

  expect(await server.listMediaFiles()).toEqual([]);
});

test('deletes the other files of a backlog when one cannot be deleted', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => ({ storage_key: `key${100 + index}` }));
  await server.database.insertInto('media_deletions').values(rows).execute();
  const deleteFile = vi
    .spyOn(server.context.mediaStore, 'delete')
    .mockImplementation(async (fileName) => {
      if (fileName.startsWith('key100')) throw new Error('permission denied');
    });
  onTestFinished(() => deleteFile.mockRestore());

  await expect(deleteMediaFilesJob.run(server.context)).rejects.toThrow('permission denied');

  const queuedRows = await server.database.selectFrom('media_deletions').selectAll().execute();
  expect(queuedRows).toEqual([{ storage_key: 'key100' }]);
});
