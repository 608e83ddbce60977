import { focusManager } from '@tanstack/react-query';
import { getDraft, updateDraft } from '@/stores/draft.store';
import { useOutboxProgressStore, useOutboxStore } from '@/stores/outbox.store';
import { FakeProblem } from '../../../dev/fake-api';
import {
  createReportContent,
  pickPhotos,
  submitReport,
} from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { waitUntil } from '../../../dev/fake-api/wait-until';
import { addDraftPhotos } from '@/services/draft.service';
import { flushOutbox, startOutboxScheduler } from '@/services/outbox-scheduler';
import { moveOutboxItemToDraft, submitDraft } from '@/services/submit.service';

let api, adapters, stop, stopScheduler;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  await services.signInAs();
});

afterEach(async () => {
  stopScheduler?.();
  await stop();
  jest.useRealTimers();
});

const getItems = () => useOutboxStore.getState().items;
const getProgress = () => Object.values(useOutboxProgressStore.getState());
const waitUntilSent = () => waitUntil(() => getItems().length + getProgress().length === 0);

async function queueReport(options = {}) {
  api.isReachable = false;
  await submitReport(adapters, options);
  api.isReachable = true;
}

describe('submitDraft', () => {
  it('resolves to the id of the created report', async () => {
    const outcome = await submitReport(adapters);

    expect(outcome).toEqual({ status: 'sent', id: api.state.reports[0].id });
  });

  it('sends a notice to /lostpets', async () => {
    const payload = {
      name: 'Luna',
      species: 'Dog',
      description: 'Brown terrier',
      contact_note: 'Call me',
      lat: 1,
      lng: 2,
    };
    await addDraftPhotos('lost_pet', await pickPhotos(adapters, 1));

    await submitDraft('lost_pet', { kind: 'lost_pet', payload });

    expect(api.state.lostPets).toMatchObject([payload]);
  });

  it('sends a sighting without photos to /sightings', async () => {
    const payload = { lost_pet_id: 'luna', note: 'In the park', lat: 1, lng: 2 };
    await updateDraft('sighting:luna', {});

    await submitDraft('sighting:luna', { kind: 'sighting', payload });

    expect(api.state.sightings).toMatchObject([{ ...payload, photos: [] }]);
  });

  it('resolves to queued when the first attempt takes 10 s', async () => {
    const upload = api.holdNext('post', '/media');
    const submission = submitReport(adapters);
    await upload.arrived;

    jest.advanceTimersByTime(10_000);

    expect(await submission).toEqual({ status: 'queued' });
    upload.release();
    await waitUntilSent();
  });

  it('returns the content to the draft when the server refuses it', async () => {
    api.failNext('post', '/reports', new FakeProblem(400, 'invalid_input'));

    const outcome = await submitReport(adapters, { photoCount: 2 });

    expect(outcome).toMatchObject({ status: 'refused', error: { code: 'invalid_input' } });
    expect(getItems()).toEqual([]);
    expect(getDraft('report').values.description).toBe('Kitten under a van');
    expect(getDraft('report').photoNames).toEqual([...adapters.photoFiles.storedFiles.keys()]);
  });

  it('reports the uploaded fraction', async () => {
    api.holdNext('post', '/media').release();
    const secondUpload = api.holdNext('post', '/media');
    const submission = submitReport(adapters, { photoCount: 2 });
    await secondUpload.arrived;

    expect(getProgress()[0]).toBeGreaterThanOrEqual(0.5);
    secondUpload.release();
    await submission;
    expect(getProgress()).toEqual([]);
  });
});

describe('flushOutbox', () => {
  it('sends the time of creation, not the time of sending', async () => {
    await queueReport();
    const createdAt = new Date().toISOString();
    jest.advanceTimersByTime(3 * 60 * 60_000);

    await flushOutbox();

    expect(api.state.reports[0].observed_at).toBe(createdAt);
  });

  it('skips an item until its Retry-After ends', async () => {
    api.failNext('post', '/reports', new FakeProblem(429, 'rate_limited', 120));
    await submitReport(adapters);
    jest.advanceTimersByTime(119_000);

    await flushOutbox();

    expect(api.state.reports).toEqual([]);
  });

  it('sends a later item while an earlier one is stalled', async () => {
    await queueReport();
    const stalledUpload = api.holdNext('post', '/media');
    const flush = flushOutbox();
    await stalledUpload.arrived;

    const outcome = await submitReport(adapters);

    expect(outcome.status).toBe('sent');
    stalledUpload.release();
    await flush;
  });

  it('keeps a refused item and does not send it again', async () => {
    await queueReport();
    api.failNext('post', '/reports', new FakeProblem(403, 'forbidden'));

    await flushOutbox();
    await flushOutbox();

    expect(getItems()).toMatchObject([{ status: 'refused', lastErrorCode: 'forbidden' }]);
    expect(api.getRequests('post', '/reports')).toHaveLength(1);
  });

  it('refuses an item whose photo file is missing', async () => {
    await queueReport();
    adapters.photoFiles.storedFiles.clear();

    await flushOutbox();

    expect(getItems()).toMatchObject([{ status: 'refused', lastErrorCode: 'photo_missing' }]);
  });
});

describe('moveOutboxItemToDraft', () => {
  it('creates no second report when an attempt before the refusal had succeeded', async () => {
    api.failNext('post', '/reports', 'lost_response');
    api.failNext('post', '/reports', new FakeProblem(403, 'forbidden'));
    await submitReport(adapters);
    await flushOutbox();

    await moveOutboxItemToDraft(getItems()[0]);
    await submitDraft('report', createReportContent());

    expect(api.state.reports).toHaveLength(1);
  });

  it('leaves out a photo whose file is missing', async () => {
    await queueReport({ photoCount: 2 });
    const [missingPhoto, keptPhoto] = getItems()[0].photos;
    adapters.photoFiles.storedFiles.delete(missingPhoto.name);

    await moveOutboxItemToDraft(getItems()[0]);

    expect(getDraft('report').photoNames).toEqual([keptPhoto.name]);
  });
});

describe('startOutboxScheduler', () => {
  it('flushes when it starts', async () => {
    await queueReport();

    stopScheduler = startOutboxScheduler();
    await waitUntilSent();

    expect(api.state.reports).toHaveLength(1);
  });

  it('retries 30 s after the first failure', async () => {
    stopScheduler = startOutboxScheduler();
    await queueReport();

    jest.advanceTimersByTime(29_999);
    expect(getProgress()).toEqual([]);
    jest.advanceTimersByTime(1);
    await waitUntilSent();

    expect(api.state.reports).toHaveLength(1);
  });

  it('flushes on reconnect', async () => {
    stopScheduler = startOutboxScheduler();
    adapters.device.setState({ isOnline: false });
    await queueReport();

    adapters.device.setState({ isOnline: true });
    await waitUntilSent();

    expect(api.state.reports).toHaveLength(1);
  });

  it('flushes on foreground', async () => {
    stopScheduler = startOutboxScheduler();
    focusManager.setFocused(false);
    await queueReport();

    focusManager.setFocused(true);
    await waitUntilSent();

    expect(api.state.reports).toHaveLength(1);
  });
});
