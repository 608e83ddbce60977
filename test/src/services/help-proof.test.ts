import { createFakeAdapters } from '../../../dev/fakes';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import { collectHelpProof } from '@/services/help-proof.service';
import { LOCATION_TIMEOUT_MS } from '@/services/location.service';

async function collectProof(adapters) {
  const photoUri = await adapters.photoFiles.createTemporaryFile('cat-tortoiseshell');
  return collectHelpProof(adapters, photoUri, DEMO_POSITION);
}

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  ['the proof passes', {}],
  ['no animal is found', { cameraPhoto: 'wall-brick' }],
  ['the labeler rejects', { imageLabels: 'error' }],
  ['location is denied', { locationPermission: 'blocked' }],
])('deletes the photo and its copy when %s', async (_condition, deviceState) => {
  const adapters = createFakeAdapters(deviceState);

  await collectProof(adapters);

  expect(adapters.photoFiles.temporaryFiles.size).toBe(0);
});

it('deletes the photo when it cannot be encoded', async () => {
  const adapters = createFakeAdapters();
  adapters.photoFiles.encodeJpeg = () => Promise.reject(new Error('Out of memory'));

  await collectProof(adapters);

  expect(adapters.photoFiles.temporaryFiles.size).toBe(0);
});

it('deletes the photo without waiting for the fix', async () => {
  jest.useFakeTimers();
  const adapters = createFakeAdapters({ position: null });

  void collectProof(adapters);
  await jest.advanceTimersByTimeAsync(1);

  expect(adapters.photoFiles.temporaryFiles.size).toBe(0);
});

it('returns timeout when no fix arrives', async () => {
  jest.useFakeTimers();
  const proof = collectProof(createFakeAdapters({ position: null }));

  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect((await proof).location).toEqual({ result: 'timeout' });
});

it.each([
  ['approximate', { isLocationPrecise: false }],
  ['denied', { locationPermission: 'blocked' }],
  ['unavailable', { hasLocationServices: false }],
])('returns location result %s', async (result, deviceState) => {
  const proof = await collectProof(createFakeAdapters(deviceState));

  expect(proof.location).toEqual({ result });
});
