import { getUserOutboxItems, useOutboxStore } from '@/stores/outbox.store';
import { FakeProblem } from '../../../dev/fake-api';
import {
  captureKill,
  createReportContent,
  pickPhotos,
  restartServices,
  submitReport,
} from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { addDraftPhotos } from '@/services/draft.service';
import { flushOutbox } from '@/services/outbox-scheduler';
import { discardOutboxItem } from '@/services/outbox.service';
import { signOut } from '@/services/session.service';
import { submitDraft } from '@/services/submit.service';

let api, adapters, signInAs, stop, user;

beforeEach(async () => {
  ({ api, adapters, signInAs, stop } = await startTestServices());
  user = await signInAs();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await stop();
});

const getUploadCount = () => api.getRequests('post', '/media').length;

function expectOneReport(photoCount) {
  expect(api.state.reports).toHaveLength(1);
  expect(api.state.reports[0].owner.id).toBe(user.id);
  expect(api.state.reports[0].photos).toHaveLength(photoCount);
  expect(useOutboxStore.getState().items).toEqual([]);
  expect(adapters.photoFiles.storedFiles.size).toBe(0);
}

async function queueReport(options = {}) {
  api.isReachable = false;
  await submitReport(adapters, options);
  api.isReachable = true;
}

it('creates one report when the response is lost and the app retries', async () => {
  api.failNext('post', '/reports', 'lost_response');
  expect(await submitReport(adapters, { photoCount: 2 })).toEqual({ status: 'queued' });

  await flushOutbox();

  expectOneReport(2);
  expect(getUploadCount()).toBe(2);
});

it('uploads only the remaining photos when killed after photo 1 of 3', async () => {
  api.holdNext('post', '/media').release();
  const secondUpload = api.holdNext('post', '/media');
  const submission = submitReport(adapters, { photoCount: 3 });
  await secondUpload.arrived;
  const restart = await captureKill(adapters);
  secondUpload.release('no_response');
  await submission;

  await restart();
  await flushOutbox();

  expectOneReport(3);
  expect(api.state.uploads.size).toBe(3);
});

it('uploads again when the server has deleted the unattached photos', async () => {
  api.failNext('post', '/reports', 'no_response');
  await submitReport(adapters, { photoCount: 2 });
  api.state.uploads.clear();

  await flushOutbox();

  expectOneReport(2);
  expect(getUploadCount()).toBe(4);
});

it('sends after the document directory moves and the cache is cleared', async () => {
  await queueReport({ photoCount: 2 });
  adapters.photoFiles.documentDirectoryUri = 'file:///new-container/documents';
  adapters.photoFiles.temporaryFiles.clear();

  await restartServices(adapters);
  await flushOutbox();

  expectOneReport(2);
});

it('sends only the second item when the first is discarded during its upload', async () => {
  await queueReport({ content: createReportContent('First report') });
  await queueReport({ content: createReportContent('Second report') });
  const uploads = [api.holdNext('post', '/media'), api.holdNext('post', '/media')];
  const flush = flushOutbox();
  await Promise.all(uploads.map((upload) => upload.arrived));

  await discardOutboxItem(getUserOutboxItems(user.id)[0].clientUuid);
  uploads.forEach((upload) => upload.release());
  await flush;

  expectOneReport(1);
  expect(api.state.reports[0].description).toBe('Second report');
});

it('makes one create request when Send is tapped twice', async () => {
  await addDraftPhotos('report', await pickPhotos(adapters, 1));

  const content = createReportContent();
  await Promise.all([submitDraft('report', content), submitDraft('report', content)]);

  expectOneReport(1);
  expect(api.getRequests('post', '/reports')).toHaveLength(1);
});

it('includes a photo that is still being encoded when Send is tapped', async () => {
  await addDraftPhotos('report', await pickPhotos(adapters, 1));
  const { encodeJpeg } = adapters.photoFiles;
  let finishEncoding;
  const encoding = new Promise((resolve) => (finishEncoding = resolve));
  adapters.photoFiles.encodeJpeg = (uri) => encoding.then(() => encodeJpeg(uri));
  void addDraftPhotos('report', await pickPhotos(adapters, 1));

  const submission = submitDraft('report', createReportContent());
  await new Promise(setImmediate);
  finishEncoding();
  await submission;

  expectOneReport(2);
});

it('sends after an expired access token, a 429 and a 503', async () => {
  await queueReport();
  api.state.userIdsByAccessToken.clear();
  api.failNext('post', '/reports', new FakeProblem(429, 'rate_limited', 120));
  api.failNext('post', '/reports', new FakeProblem(503, 'service_unavailable'));

  await flushOutbox();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 120_000);
  await flushOutbox();
  await flushOutbox();

  expectOneReport(1);
  expect(api.getRequests('post', '/auth/refresh')).toHaveLength(1);
  expect(api.getRequests('post', '/reports')).toHaveLength(3);
});

it('sends a queued report only when its own user signs in again', async () => {
  await queueReport();
  await signOut();
  await signInAs();
  await flushOutbox();
  expect(getUploadCount()).toBe(0);

  await signOut();
  await signInAs(user);
  await flushOutbox();

  expectOneReport(1);
});

it('does not continue an upload under the next account', async () => {
  const upload = api.holdNext('post', '/media');
  const submission = submitReport(adapters, { photoCount: 2 });
  await upload.arrived;

  await signOut();
  await signInAs();
  upload.release();

  expect(await submission).toEqual({ status: 'queued' });
  expect(getUploadCount()).toBe(1);
  expect(api.state.reports).toEqual([]);
});

it('does not recreate a report that was deleted before the retry', async () => {
  api.failNext('post', '/reports', 'lost_response');
  await submitReport(adapters);
  api.state.reports.length = 0;
  api.state.uploads.clear();

  await flushOutbox();

  expect(api.state.reports).toEqual([]);
  expect(useOutboxStore.getState().items).toEqual([]);
});
