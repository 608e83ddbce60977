import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { useOutboxStore } from '@/stores/outbox.store';
import { getUserId } from '@/stores/session.store';
import { createUser, FakeProblem } from '../../../dev/fake-api';
import {
  captureKill,
  createReportContent,
  restartServices,
  submitReport,
} from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { flushOutbox } from '@/services/outbox-scheduler';
import { signOut } from '@/services/session.service';

const FAILURES = [
  'no_response',
  'lost_response',
  new FakeProblem(401, 'invalid_token'),
  new FakeProblem(429, 'rate_limited'),
  new FakeProblem(503, 'service_unavailable'),
];

const pathArbitrary = fc.constantFrom('/media', '/reports');

const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant('submit'), photoCount: fc.integer({ min: 1, max: 3 }) }),
  fc.record({
    type: fc.constant('fail'),
    path: pathArbitrary,
    failure: fc.constantFrom(...FAILURES),
  }),
  fc.record({ type: fc.constant('killDuringFlush'), path: pathArbitrary }),
  fc.record({
    type: fc.constantFrom('flush', 'toggleNetwork', 'expireTokens', 'deleteUploads', 'switchUser'),
  }),
  fc.record({ type: fc.constantFrom('toggleNetwork', 'restart') }),
);

function createStepRunners({ api, adapters, signInAs }, users, expectedReports) {
  return {
    async submit({ photoCount }) {
      const description = `Report number ${expectedReports.length}`;
      expectedReports.push({ description, ownerId: getUserId(), photoCount });
      await submitReport(adapters, { photoCount, content: createReportContent(description) });
    },
    fail: ({ path, failure }) => api.failNext('post', path, failure),
    flush: flushOutbox,
    toggleNetwork: () => (api.isReachable = !api.isReachable),
    expireTokens: () => api.state.userIdsByAccessToken.clear(),
    deleteUploads: () => api.state.uploads.clear(),
    restart: () => restartServices(adapters),
    async switchUser() {
      const nextUser = users.find((user) => user.id !== getUserId());
      await signOut();
      await signInAs(nextUser);
    },
    // The server keeps all that it receives afterwards, while the phone remembers none of it.
    async killDuringFlush({ path }) {
      let restart;
      api.interceptNext('post', path, async () => void (restart = await captureKill(adapters)));
      await flushOutbox();
      await restart?.();
    },
  };
}

async function runScenario(steps) {
  await AsyncStorage.clear();
  const services = await startTestServices();
  const { api, adapters, signInAs, stop } = services;
  const users = [createUser(), createUser()];
  const expectedReports = [];
  const runners = createStepRunners(services, users, expectedReports);
  try {
    await signInAs(users[0]);
    for (const step of steps) await runners[step.type](step);

    api.isReachable = true;
    for (const user of users) {
      await signOut();
      await signInAs(user);
      // Each flush consumes at least one injected failure, or empties the user's outbox.
      for (let flushCount = 0; flushCount <= steps.length; flushCount++) await flushOutbox();
    }

    const storedReports = api.state.reports.map(({ description, owner, photos }) => ({
      description,
      ownerId: owner.id,
      photoCount: new Set(photos.map((photo) => photo.storage_key)).size,
    }));
    expect(storedReports).toHaveLength(expectedReports.length);
    expect(storedReports).toEqual(expect.arrayContaining(expectedReports));
    expect(useOutboxStore.getState().items).toEqual([]);
    expect(adapters.photoFiles.storedFiles.size).toBe(0);
  } finally {
    await stop();
  }
}

it('creates each report once, with its photos and owner, under any sequence of faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 24, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runScenario), { seed: 4, numRuns: 60 });
});
