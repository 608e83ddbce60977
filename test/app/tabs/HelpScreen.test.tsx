import { act, screen, userEvent } from '@testing-library/react-native';
import { queryClient } from '@/services/query-client';
import { updatePreferences } from '@/stores/preferences.store';
import { offsetCoordinate } from '@/utils/geo';
import { createList, createPlace, FakeProblem } from '../../../dev/fake-api';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { HelpScreen } from '../../../app/tabs/HelpScreen';

let api, adapters, stop, places;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  await services.signInAs();
  places = [
    createPlace(500, { name: 'Near' }),
    createPlace(2000, { name: 'Refuge', kind: 'shelter', phone: null }),
    createPlace(5000, { name: 'Far' }),
  ];
  api.handle('get', '/places', () => createList(places));
});

afterEach(() => stop());

const renderHelp = () => renderScreen(HelpScreen, { adapters, name: 'Tabs' });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function findPlaceNames() {
  const buttons = await screen.findAllByRole('button', { name: /^Directions to/ });
  return buttons.map(({ props }) =>
    (props['aria-label'] ?? props.accessibilityLabel).replace('Directions to ', ''),
  );
}

/** Loads the list, then leaves only its stored copy, as a restart of the app does. */
async function storePlaces() {
  const { unmount } = await renderHelp();
  await screen.findByText('Near');
  unmount();
  queryClient.clear();
}

it('sorts by the distance from the exact position', async () => {
  places.reverse();
  await renderHelp();

  expect(await findPlaceNames()).toEqual(['Near', 'Refuge', 'Far']);
});

it('omits a place beyond 20 km', async () => {
  places = [createPlace(19_900, { name: 'Inside' }), createPlace(20_100, { name: 'Outside' })];
  await renderHelp();

  expect(await findPlaceNames()).toEqual(['Inside']);
});

it('filters by kind', async () => {
  await renderHelp();

  await userEvent.press(screen.getByRole('radio', { name: 'Shelters' }));

  expect(await findPlaceNames()).toEqual(['Refuge']);
});

it('opens the dialer', async () => {
  await renderHelp();

  await pressButton('Call Near');

  expect(adapters.device.getState().openedUrls).toEqual(['tel:+59824000000']);
});

it('offers no Call without a phone', async () => {
  await renderHelp();

  expect(await screen.findByText('No phone listed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call Refuge' })).toBeNull();
});

it('shows the address and readable opening hours', async () => {
  places = [createPlace(500, { address: 'Paysandú 1075', opening_hours: 'Mo-Fr 09:00-19:00' })];
  await renderHelp();

  expect(await screen.findByText('Vet · Paysandú 1075')).toBeOnTheScreen();
  expect(screen.getByText('Mon–Fri 09:00–19:00')).toBeOnTheScreen();
});

it('credits OpenStreetMap', async () => {
  await renderHelp();

  await userEvent.press(await screen.findByRole('link', { name: /OpenStreetMap contributors/ }));

  expect(adapters.device.getState().openedUrls).toEqual([
    'https://www.openstreetmap.org/copyright',
  ]);
});

it('says that no places are listed yet', async () => {
  places = [];
  await renderHelp();

  expect(await screen.findByText('No vets or shelters are listed here yet')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  api.failNext('get', '/places', new FakeProblem(500, 'internal_error'));
  await renderHelp();

  await pressButton('Retry');

  expect(await screen.findByText('Near')).toBeOnTheScreen();
});

it('sorts the stored list from the current position while offline', async () => {
  await storePlaces();
  api.isReachable = false;
  adapters.device.setState({ position: offsetCoordinate(DEMO_POSITION, 30_000, 0) });

  await renderHelp();

  expect(await screen.findByText(/Showing the list from/)).toBeOnTheScreen();
  expect(await findPlaceNames()).toEqual(['Far', 'Refuge', 'Near']);
});

it('keeps the list virtualized at 1,000 rows', async () => {
  places = Array.from({ length: 1000 }, (_, index) => createPlace(index, { name: `Vet ${index}` }));
  await renderHelp();

  expect((await findPlaceNames()).length).toBeLessThan(30);
});

describe('without a position', () => {
  const denyLocation = () => adapters.device.setState({ locationPermission: 'undetermined' });

  it('loads the list once the location is allowed', async () => {
    denyLocation();
    await renderHelp();

    await pressButton('Use my location');

    expect(await screen.findByText('Near')).toBeOnTheScreen();
  });

  it('measures from the chosen city', async () => {
    denyLocation();
    await renderHelp();
    const city = { name: 'Las Piedras', ...offsetCoordinate(DEMO_POSITION, 6000, 0) };

    await act(async () => updatePreferences({ city }));

    expect(await findPlaceNames()).toEqual(['Far', 'Refuge', 'Near']);
    expect(screen.getByText('Distances are from the centre of Las Piedras.')).toBeOnTheScreen();
  });

  it('shows the stored list', async () => {
    await storePlaces();
    denyLocation();

    await renderHelp();

    expect(await screen.findByText('Distances are from where you last were.')).toBeOnTheScreen();
    expect(await findPlaceNames()).toEqual(['Near', 'Refuge', 'Far']);
  });
});
