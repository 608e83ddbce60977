import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { writeOfflineEntry } from '@/services/offline-cache';
import { flushOutbox } from '@/services/outbox-scheduler';
import { getDraft, updateDraft } from '@/stores/draft.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { createList, createLostPet, createReport, FakeProblem } from '../../../dev/fake-api';
import { createReportContent, submitReport } from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { MyReportsScreen } from '../../../app/profile/MyReportsScreen';

let api, adapters, stop, owner;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  owner = await services.signInAs();
});

afterEach(async () => {
  await stop();
});

const renderMyReports = () => renderScreen(MyReportsScreen, { adapters, name: 'MyReports' });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function queueReport(options = {}) {
  api.failNext('post', '/media', 'no_response');
  return submitReport(adapters, options);
}

async function refuseReport() {
  await queueReport();
  api.failNext('post', '/reports', new FakeProblem(400, 'invalid_input'));
  await flushOutbox();
}

describe('posted items', () => {
  it("shows a report's status", async () => {
    api.state.reports.push(createReport({ owner, status: 'withdrawn' }));

    await renderMyReports();

    expect(await screen.findByRole('button', { name: /Withdrawn/ })).toBeOnTheScreen();
  });

  it("shows a notice's sighting count", async () => {
    api.state.lostPets.push(createLostPet({ owner, sighting_count: 2 }));
    await renderMyReports();

    await userEvent.press(screen.getByRole('radio', { name: 'Lost pets' }));

    expect(await screen.findByRole('button', { name: /2 sightings/ })).toBeOnTheScreen();
  });

  it('shows an error, not the empty state, when the load fails', async () => {
    api.failNext('get', '/me/reports', new FakeProblem(500, 'internal_error'));

    await renderMyReports();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No reports here')).toBeNull();
  });

  it('shows the stored list with its date while offline', async () => {
    const list = createList([createReport({ description: 'Stored report' })]);
    await writeOfflineEntry('myReports', list, new Date(2027, 0, 9, 12).getTime());
    api.isReachable = false;

    await renderMyReports();

    expect(await screen.findByText(/Showing the list from Jan 9/)).toBeOnTheScreen();
    expect(screen.getByText('Stored report')).toBeOnTheScreen();
  });

  it('mounts a small part of 1,000 rows', async () => {
    api.state.reports = Array.from({ length: 1000 }, () => createReport({ owner }));

    await renderMyReports();

    expect((await screen.findAllByRole('button', { name: /Young cat/ })).length).toBeLessThan(40);
  });
});

describe('a pending item', () => {
  it('shows Pending sync and its last error', async () => {
    await queueReport();

    await renderMyReports();

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  it('shows which photo is being uploaded', async () => {
    await queueReport({ photoCount: 2 });
    api.holdNext('post', '/media').release();
    const secondUpload = api.holdNext('post', '/media');
    await renderMyReports();

    await pressButton(/^Send now/);

    expect(await screen.findByText('Sending photo 2 of 2…')).toBeOnTheScreen();
    secondUpload.release();
    await screen.findByRole('button', { name: /^Health, Open, Kitten/ });
  });

  it('moves to the posted list after Send now', async () => {
    await queueReport();
    await renderMyReports();

    await pressButton(/^Send now/);

    expect(await screen.findByRole('button', { name: /^Health, Open, Kitten/ })).toBeOnTheScreen();
    expect(screen.queryByText('Pending sync')).toBeNull();
  });

  it('is deleted after Discard is confirmed', async () => {
    await queueReport();
    await renderMyReports();

    await pressButton(/^Discard:/);
    expect(useOutboxStore.getState().items).toHaveLength(1);
    await userEvent.press(await screen.findByLabelText('Discard'));

    await waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
  });

  it('offers the stored hotline for an emergency', async () => {
    await queueReport({ content: createReportContent('Dog hit by a car', true) });
    await writeOfflineEntry('hotline', { name: null, phone: '1950 5000' }, 1);
    api.isReachable = false;
    await renderMyReports();

    await pressButton('Call hotline · 1950 5000');

    expect(screen.getByText('Nobody has been alerted yet.')).toBeOnTheScreen();
    expect(adapters.device.getState().openedUrls).toEqual(['tel:19505000']);
  });
});

describe('a refused item', () => {
  it('opens its form with its content', async () => {
    await refuseReport();
    const { navigationActions } = await renderMyReports();

    await pressButton(/^Edit and send again/);

    await waitFor(() =>
      expect(navigationActions).toMatchObject([{ payload: { name: 'NewReport' } }]),
    );
    expect(getDraft('report').values.description).toBe('Kitten under a van');
  });

  it('asks before it replaces another draft', async () => {
    await refuseReport();
    await renderMyReports();
    await act(() => updateDraft('report', { values: { description: 'Another draft' } }));

    await pressButton(/^Edit and send again/);

    expect(await screen.findByText('Replace your draft?')).toBeOnTheScreen();
    expect(getDraft('report').values.description).toBe('Another draft');
  });
});
