import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { updatePreferences } from '@/stores/preferences.store';
import { offsetCoordinate } from '@/utils/geo';
import { createLostPet, createReport, FakeProblem, toPin } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { DEMO_POSITION } from '../../../dev/fakes';
import {
  emitMapEvent,
  panMap,
  queryMarkers,
  renderMapScreen,
  waitUntilLive,
} from '../../../dev/testing/map-screen';

const CLUSTER = {
  id: '1:1',
  ...offsetCoordinate(DEMO_POSITION, 100),
  count: 7,
  emergency_count: 1,
};

let services;

async function startServices(deviceState = {}) {
  services = await startTestServices(deviceState);
  await services.signInAs();
  return services;
}

async function renderLiveMap() {
  const result = await renderMapScreen(services.adapters);
  await waitUntilLive();
  return result;
}

afterEach(() => services.stop());

describe('pins', () => {
  it.each([
    ['ReportDetail', 'reportId', 'reports', createReport()],
    ['LostPetDetail', 'lostPetId', 'lostPets', createLostPet()],
  ])('opens %s', async (name, parameterName, collectionName, item) => {
    const { api } = await startServices();
    api.state[collectionName].push(item);
    const { navigationActions } = await renderLiveMap();

    fireEvent.press(queryMarkers()[0]);

    expect(navigationActions).toMatchObject([
      { payload: { name, params: { [parameterName]: item.id } } },
    ]);
  });

  it('announces a new pin', async () => {
    const { api } = await startServices();
    await renderLiveMap();
    const report = createReport({ ...offsetCoordinate(DEMO_POSITION, 240), is_emergency: true });

    await emitMapEvent(api, { event: 'pin_upserted', data: toPin(report) });

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        expect.stringMatching(/^New nearby: Emergency, Health, .+ away$/),
        { queue: true },
      ),
    );
  });

  it('refetches on resync', async () => {
    const { api } = await startServices();
    await renderLiveMap();
    api.state.reports.push(createReport());

    await emitMapEvent(api, { event: 'resync', data: {} });

    expect(await screen.findByTestId('marker-health')).toBeOnTheScreen();
  });

  it('keeps a pin that arrives while an older response is in flight', async () => {
    const { api } = await startServices();
    await renderLiveMap();
    const slowLayer = api.holdNext('get', '/lostpets');
    const reportRequestCount = api.getRequests('get', '/reports').length;
    panMap(offsetCoordinate(DEMO_POSITION, 1));
    await waitFor(() =>
      expect(api.getRequests('get', '/reports')).toHaveLength(reportRequestCount + 1),
    );
    const report = createReport();
    api.state.reports.push(report);

    await emitMapEvent(api, { event: 'pin_upserted', data: toPin(report) });
    slowLayer.release();

    expect(await screen.findByTestId('marker-health')).toBeOnTheScreen();
  });
});

describe('clusters', () => {
  beforeEach(async () => {
    const { api } = await startServices();
    api.handle('get', '/reports', () => ({ pins: [], clusters: [CLUSTER] }));
    await renderLiveMap();
  });

  it('zooms in on a pressed cluster', async () => {
    fireEvent.press(screen.getByRole('button', { name: '7 animals, 1 emergency, zoom in' }));

    const center = { lat: CLUSTER.lat, lng: CLUSTER.lng };
    expect(services.adapters.map.cameras.at(-1)).toEqual({ center, zoom: 17 });
  });

  it('lists a cluster that zooming cannot split', async () => {
    services.api.state.reports.push(createReport({ lat: CLUSTER.lat, lng: CLUSTER.lng }));
    panMap(CLUSTER, 19);

    fireEvent.press(screen.getByTestId('marker-emergency_cluster'));

    expect(await screen.findByText('1 animal at this spot')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('shows a failed load as an error, not as an empty result', async () => {
    const { api, adapters } = await startServices();
    api.handle('get', '/map/items', () => Promise.reject(new FakeProblem(500, 'internal_error')));

    await renderMapScreen(adapters);

    expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
    expect(screen.queryByText('No open reports nearby')).toBeNull();
  });

  it('sends the selected need to the server', async () => {
    const { api } = await startServices();
    await renderLiveMap();

    fireEvent.press(screen.getByRole('radio', { name: 'Adoption' }));

    await waitFor(() =>
      expect(api.getRequests('get', '/map/items').at(-1).query.need).toBe('adoption'),
    );
  });

  it("collapses on Android's back button", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { api } = await startServices();
    api.state.reports.push(createReport());
    await renderLiveMap();
    fireEvent.press(screen.getByRole('button', { name: 'Show the list' }));

    act(() => void addBackListener.mock.lastCall[1]());

    expect(screen.getByRole('button', { name: 'Show the list' })).toBeOnTheScreen();
  });

  it('replaces the map in a build without a Maps key', async () => {
    const { api } = await startServices({ isMapAvailable: false });
    api.state.reports.push(createReport({ description: 'Dog in a ditch' }));

    await renderLiveMap();

    expect(screen.getByRole('button', { name: /Dog in a ditch/ })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('loads nothing while neither a position nor a city is known', async () => {
    const { api, adapters } = await startServices({ locationPermission: 'blocked' });

    await renderMapScreen(adapters);

    expect(await screen.findByText('Where should we look?')).toBeOnTheScreen();
    expect(api.getRequests('get', '/reports')).toEqual([]);
  });

  it('moves to a newly chosen city', async () => {
    const { adapters } = await startServices();
    await renderLiveMap();

    act(() => updatePreferences({ city: { name: 'Istanbul', lat: 41, lng: 29 } }));

    expect(adapters.map.cameras.at(-1)).toEqual({ center: { lat: 41, lng: 29 }, zoom: 13 });
  });

  it('does not follow later fixes', async () => {
    const { adapters } = await startServices();
    await renderLiveMap();

    act(() => adapters.device.setState({ position: offsetCoordinate(DEMO_POSITION, 500) }));

    expect(adapters.map.cameras.at(-1).center).toEqual(DEMO_POSITION);
  });

  it('zooms out to the nearest report when none is in view', async () => {
    const { api, adapters } = await startServices();
    api.state.reports.push(createReport(offsetCoordinate(DEMO_POSITION, 3000)));

    await renderMapScreen(adapters);

    await waitFor(() => expect(adapters.map.cameras.at(-1).zoom).toBeCloseTo(12.54, 1));
  });

  it('links to the settings when the locate button is pressed without the permission', async () => {
    const { adapters } = await startServices({ locationPermission: 'blocked' });
    await renderMapScreen(adapters);

    fireEvent.press(screen.getByRole('button', { name: 'Go to my location' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(adapters.device.getState().settingsOpenCount).toBe(1);
  });
});
