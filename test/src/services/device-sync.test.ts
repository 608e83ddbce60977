import { focusManager } from '@tanstack/react-query';
import { useLocationStore } from '@/stores/location.store';
import { updatePreferences } from '@/stores/preferences.store';
import { offsetCoordinate } from '@/utils/geo';
import { restartServices } from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { waitUntil } from '../../../dev/fake-api/wait-until';
import { DEMO_POSITION } from '../../../dev/fakes';
import { startDeviceSync, useDeviceSyncStore } from '@/services/device-sync';

const PATH = '/devices/{id}';
const CITY = { name: 'İzmir', lat: 38.4, lng: 27.1 };

let api, adapters, stop, stopSync;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  await services.signInAs();
  useLocationStore.setState({
    permission: { status: 'granted' },
    hasServicesEnabled: true,
    latestFix: DEMO_POSITION,
  });
});

afterEach(async () => {
  stopSync();
  await stop();
  jest.useRealTimers();
});

/** Waits until `action` causes a request that settles, and resolves to the last request. */
async function captureRequest(action) {
  const previousState = useDeviceSyncStore.getState();
  action();
  await waitUntil(() => useDeviceSyncStore.getState() !== previousState);
  return api.getRequests('put', PATH).at(-1);
}

function startSync(preferences = { alertsOn: true }) {
  updatePreferences(preferences);
  return captureRequest(() => (stopSync = startDeviceSync()));
}

function moveNorth(meters) {
  useLocationStore.setState({ latestFix: offsetCoordinate(DEMO_POSITION, meters, 0) });
}

it('registers without a position while alerts are off', async () => {
  const { body } = await startSync({ alertsOn: false });

  expect(body).toEqual({
    push_token: expect.any(String),
    alerts_on: false,
    lost_pet_alerts_on: false,
    alert_radius_meters: 5000,
    alert_need_types: ['health', 'food_water', 'adoption'],
    language: 'en',
  });
});

it('sends the position while alerts are on', async () => {
  expect((await startSync()).body).toMatchObject({ alerts_on: true, ...DEMO_POSITION });
});

it("sends the chosen city's centre while location is denied", async () => {
  useLocationStore.setState({ permission: { status: 'denied' }, latestFix: null });

  const { body } = await startSync({
    alertsOn: true,
    city: CITY,
  });

  expect(body).toMatchObject({ lat: 38.4, lng: 27.1 });
});

it("sends the chosen city's centre while location is switched off", async () => {
  useLocationStore.setState({ hasServicesEnabled: false, latestFix: null });

  const { body } = await startSync({ alertsOn: true, city: CITY });

  expect(body).toMatchObject({ lat: CITY.lat, lng: CITY.lng });
});

it("does not send the chosen city's centre while the first fix is pending", async () => {
  useLocationStore.setState({ latestFix: null });

  const { body } = await startSync({ alertsOn: true, city: CITY });

  expect(body).not.toHaveProperty('lat');
});

it('sends the position after moving 251 m, and not after 249 m', async () => {
  await startSync();

  const { body } = await captureRequest(() => {
    moveNorth(249);
    moveNorth(251);
  });

  expect(body.lat).toBe(offsetCoordinate(DEMO_POSITION, 251, 0).lat);
});

it('sends the position on foreground', async () => {
  await startSync();
  focusManager.setFocused(false);
  moveNorth(10);

  const { body } = await captureRequest(() => focusManager.setFocused(true));

  expect(body.lat).toBe(offsetCoordinate(DEMO_POSITION, 10, 0).lat);
});

it('sends only the latest of the changes made during a request', async () => {
  await startSync();

  updatePreferences({ alertRadiusMeters: 3000 });
  updatePreferences({ alertRadiusMeters: 5000 });
  updatePreferences({ alertRadiusMeters: 1000 });
  await waitUntil(() => api.getRequests('put', PATH).length === 3);

  const radii = api.getRequests('put', PATH).map(({ body }) => body.alert_radius_meters);
  expect(radii).toEqual([5000, 3000, 1000]);
});

it('retries turning alerts off after a failure', async () => {
  await startSync();
  api.failNext('put', PATH, 'no_response');
  await captureRequest(() => updatePreferences({ alertsOn: false }));

  await captureRequest(() => jest.advanceTimersByTime(15_000));

  expect([...api.state.devicesById.values()]).toMatchObject([{ alerts_on: false }]);
});

it('keeps the device id and push token across launches', async () => {
  const firstRequest = await startSync();
  stopSync();
  await restartServices(adapters);

  const secondRequest = await startSync();

  expect(secondRequest.params.id).toBe(firstRequest.params.id);
  expect(secondRequest.body.push_token).toBe(firstRequest.body.push_token);
});
