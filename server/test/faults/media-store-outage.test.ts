import { rename, rm, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createJpeg, postPhoto } from '../support/photos.js';
import { createReportRequest, postReport } from '../support/reports.js';
import { createTestUser } from '../support/test-user.js';
import { createDeployment } from './deployment.js';

const deployment = await createDeployment();
const server = await deployment.startProcess();
const { mediaDirectory } = deployment.context.config;

/** Puts a regular file in place of the media directory, which fails for root too. */
async function breakMediaStore() {
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  await writeFile(mediaDirectory, '');
  onTestFinished(async () => {
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}.moved`, mediaDirectory);
  });
}

test('an upload returns 503 and no storage key', async () => {
  await breakMediaStore();

  const response = await postPhoto(await createTestUser(server), await createJpeg()).expect(503);

  expect(response.body.code).toBe('service_unavailable');
  expect(response.body).not.toHaveProperty('storage_key');
});

test('a download returns 503, not 404', async () => {
  const user = await createTestUser(server);
  const report = await postReport(user);

  await breakMediaStore();

  await user.get(report.photos[0].url).expect(503);
});

test('a report with one stored photo and one failed upload is not created in part', async () => {
  const user = await createTestUser(server);
  const request = await createReportRequest(user);
  await breakMediaStore();
  await postPhoto(user, await createJpeg()).expect(503);

  const storageKeys = [...request.storage_keys, 'never-stored'];
  await user
    .post('/reports')
    .send({ ...request, storage_keys: storageKeys })
    .expect(400);

  expect((await user.get('/me/reports')).body.items).toEqual([]);
  expect((await user.get('/me')).body.points).toBe(0);
});
