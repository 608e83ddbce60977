import { act, fireEvent, screen } from '@testing-library/react-native';
import { discardOutboxItem, sendOutboxItem } from '@/services/outbox.service';
import { getDraft } from '@/stores/draft.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { FakeProblem } from '../../../dev/fake-api';
import {
  completeFieldsStep,
  DESCRIPTION,
  pressControl,
  reachLocationStep,
  startFormTest,
} from '../../../dev/testing/render-form';

/** Suspends every `encodeJpeg` call until `resolve` or `reject` is called. */
function suspendEncoding({ photoFiles }) {
  const { encodeJpeg } = photoFiles;
  let controls;
  const resumed = new Promise((resolve, reject) => (controls = { resolve, reject }));
  photoFiles.encodeJpeg = (uri) => resumed.then(() => encodeJpeg(uri));
  return controls;
}

it('shows the errors of a missing need and a short description', async () => {
  await (await startFormTest()).openForm();
  await pressControl('Camera');
  await pressControl('Next');

  await pressControl('Next');

  expect(screen.getByText('Choose what the animal needs.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
});

it('points to the invalid fields from the bottom bar', async () => {
  await (await startFormTest()).openForm();
  await pressControl('Camera');
  await pressControl('Next');

  await pressControl('Next');

  expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen();
});

it('reminds of the municipality when emergency is switched on', async () => {
  await (await startFormTest()).openForm();
  await pressControl('Camera');
  await pressControl('Next');

  await pressControl('Emergency', 'switch');

  expect(screen.getByText(/Please contact the municipality too/)).toBeOnTheScreen();
});

it('gives the alert radius in miles on a US device', async () => {
  await (await startFormTest()).openForm();

  await reachLocationStep();

  expect(screen.getByText('Volunteers within 3.1 mi are alerted')).toBeOnTheScreen();
});

it('sends one request when Send is pressed twice', async () => {
  const { api, openForm } = await startFormTest();
  await openForm();
  await reachLocationStep();
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  await screen.findByText('Report sent');
  expect(api.getRequests('post', '/reports')).toHaveLength(1);
});

it('leaves no draft after sending', async () => {
  await (await startFormTest()).openForm();
  await reachLocationStep();

  await pressControl('Send');

  await screen.findByText('Report sent');
  expect(getDraft('report')).toBeUndefined();
});

it('includes the photos that were still being encoded on Send', async () => {
  const { api, adapters, openForm } = await startFormTest({ galleryPhotos: ['a', 'b'] });
  const encoding = suspendEncoding(adapters);
  await openForm();
  await pressControl('Gallery');
  await completeFieldsStep();
  await pressControl('Send');

  await act(async () => encoding.resolve());

  await screen.findByText('Report sent');
  expect(api.state.reports[0].photos).toHaveLength(2);
});

it('returns to the photo step when the only photo fails to encode after Send', async () => {
  const { adapters, openForm } = await startFormTest();
  const encoding = suspendEncoding(adapters);
  await openForm();
  await reachLocationStep();
  await pressControl('Send');

  await act(async () => encoding.reject(new Error('Cannot decode')));

  expect(screen.getByText('We could not read a photo.')).toBeOnTheScreen();
});

it('shows Pending sync when the server is unreachable', async () => {
  const { api, openForm } = await startFormTest();
  await openForm();
  await reachLocationStep();
  api.isReachable = false;

  await pressControl('Send');

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
});

it('says that a queued emergency has alerted nobody', async () => {
  const { api, openForm } = await startFormTest();
  await openForm();
  await reachLocationStep({ isEmergency: true });
  api.isReachable = false;

  await pressControl('Send');

  await screen.findByText('Pending sync');
  expect(screen.getByText(/Nobody has been alerted yet/)).toBeOnTheScreen();
});

describe('after a report is queued', () => {
  async function queueReport() {
    const { api, openForm } = await startFormTest();
    await openForm();
    await reachLocationStep();
    api.failNext('post', '/reports', 'no_response');
    await pressControl('Send');
    await screen.findByText('Pending sync');
    return { api, item: useOutboxStore.getState().items.at(-1) };
  }

  it('offers the created report when a retry succeeds', async () => {
    const { item } = await queueReport();

    await act(() => sendOutboxItem(item));

    expect(screen.getByRole('button', { name: 'View report' })).toBeOnTheScreen();
  });

  it('stays refused when the refused item is discarded', async () => {
    const { api, item } = await queueReport();
    api.failNext('post', '/reports', new FakeProblem(400, 'invalid_input'));
    await act(() => sendOutboxItem(item));

    await act(() => discardOutboxItem(item.clientUuid));

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});

it('restores the form of a refused report', async () => {
  const { api, openForm } = await startFormTest();
  await openForm();
  await reachLocationStep();
  api.failNext('post', '/reports', new FakeProblem(400, 'invalid_input'));
  await pressControl('Send');

  await pressControl('Edit and send again');
  await pressControl('Next');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});
