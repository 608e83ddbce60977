import { act, fireEvent, screen } from '@testing-library/react-native';
import { LOCATION_TIMEOUT_MS } from '@/services/location.service';
import { updatePreferences } from '@/stores/preferences.store';
import { offsetCoordinate } from '@/utils/geo';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import { pressControl, reachLocationStep, startFormTest } from '../../../dev/testing/render-form';

const CITY = { name: 'Montevideo', lat: -34.9, lng: -56.16 };
const MANUAL_POSITION = offsetCoordinate(DEMO_POSITION, 300);

async function openLocationStep(deviceState = {}) {
  const context = await startFormTest(deviceState);
  updatePreferences({ city: CITY });
  jest.useFakeTimers({ advanceTimers: true });
  await context.openForm();
  await reachLocationStep();
  return context;
}

async function sendReport(api) {
  // With fake timers, `findByText` would advance the clock past the request's timeout.
  jest.useRealTimers();
  await pressControl('Send');
  await screen.findByText('Report sent');
  return api.state.reports[0];
}

const tapMap = (coordinate) =>
  act(async () => fireEvent(screen.getByLabelText('Map for placing the pin'), 'press', coordinate));
const advanceClock = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

it('sends the position of the fix', async () => {
  const { api } = await openLocationStep();

  expect(await sendReport(api)).toMatchObject(DEMO_POSITION);
});

it('sends the position to which the pin was dragged', async () => {
  const { api } = await openLocationStep();

  await act(async () => fireEvent(screen.getByLabelText('Your pin'), 'dragEnd', MANUAL_POSITION));

  expect(await sendReport(api)).toMatchObject(MANUAL_POSITION);
});

it("places the pin with the arrows, starting from the chosen city's centre", async () => {
  const { api } = await openLocationStep({ locationPermission: 'denied' });

  await pressControl('Move the pin with arrows');
  await pressControl(/^Move the pin .* north/);

  expect(await sendReport(api)).toMatchObject(offsetCoordinate(CITY, 10));
});

it('places no pin by showing the arrows', async () => {
  await openLocationStep({ locationPermission: 'denied' });

  await pressControl('Move the pin with arrows');

  expect(screen.getByText('No pin yet')).toBeOnTheScreen();
});

it('keeps a manual pin when the fix arrives later', async () => {
  const { api, device } = await openLocationStep({ position: null });
  await tapMap(MANUAL_POSITION);

  await act(async () => device.setState({ position: DEMO_POSITION }));

  expect(await sendReport(api)).toMatchObject(MANUAL_POSITION);
});

it('asks for a manual pin after the timeout', async () => {
  await openLocationStep({ position: null });
  expect(screen.queryByText('We could not find you.')).toBeNull();

  await advanceClock(LOCATION_TIMEOUT_MS);

  expect(screen.getByText(/We could not find you.*place the pin by hand/)).toBeOnTheScreen();
});

it('uses a fix that arrives after the timeout while there is no pin', async () => {
  const { api, device } = await openLocationStep({ position: null });
  await advanceClock(LOCATION_TIMEOUT_MS);

  await act(async () => device.setState({ position: DEMO_POSITION }));

  expect(await sendReport(api)).toMatchObject(DEMO_POSITION);
});

it('keeps a manual pin when a fix arrives after the timeout', async () => {
  const { api, device } = await openLocationStep({ position: null });
  await advanceClock(LOCATION_TIMEOUT_MS);
  await tapMap(MANUAL_POSITION);

  await act(async () => device.setState({ position: DEMO_POSITION }));

  expect(await sendReport(api)).toMatchObject(MANUAL_POSITION);
});

it('replaces a manual pin when the user asks for their location', async () => {
  const { api } = await openLocationStep();
  await tapMap(MANUAL_POSITION);

  await pressControl('Use my location');

  expect(await sendReport(api)).toMatchObject(DEMO_POSITION);
});

it('places no pin at a cached fix that is 10 minutes old', async () => {
  await openLocationStep({ fixAgeMs: 600_000 });

  expect(screen.queryByLabelText('Your pin')).toBeNull();
});

it('does not submit the city centre when location is denied', async () => {
  await openLocationStep({ locationPermission: 'blocked' });

  await pressControl('Send');

  expect(screen.getByText('We need the spot before you can send.')).toBeOnTheScreen();
});

it('sends a manual pin when location is denied', async () => {
  const { api } = await openLocationStep({ locationPermission: 'blocked' });

  await tapMap(MANUAL_POSITION);

  expect(await sendReport(api)).toMatchObject(MANUAL_POSITION);
});

it('takes a fix once the location permission is granted', async () => {
  const { api } = await openLocationStep({ locationPermission: 'denied' });

  await pressControl('Allow location');

  expect(await sendReport(api)).toMatchObject(DEMO_POSITION);
});

it('links to settings when the location permission is blocked', async () => {
  const { device } = await openLocationStep({ locationPermission: 'blocked' });

  await pressControl('Open settings');

  expect(device.getState().settingsOpenCount).toBe(1);
});

it('says so when location services are off', async () => {
  await openLocationStep({ hasLocationServices: false });

  expect(screen.getByText('Location is off or unavailable on this phone.')).toBeOnTheScreen();
});

it('warns about an approximate fix', async () => {
  await openLocationStep({ accuracyMeters: 2000 });

  expect(screen.getByText('Your location is only approximate.')).toBeOnTheScreen();
});

it('sends the fix when the map is unavailable', async () => {
  const { api } = await openLocationStep({ isMapAvailable: false });

  expect(await sendReport(api)).toMatchObject(DEMO_POSITION);
});
