import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/query-client';
import { queryKeys } from '@/services/query-keys';
import { getDraft } from '@/stores/draft.store';
import { offsetCoordinate } from '@/utils/geo';
import { createReport } from '../../../dev/fake-api';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import {
  DESCRIPTION,
  enterText,
  pressControl,
  reachLocationStep,
  startFormTest,
} from '../../../dev/testing/render-form';

const createReportAt = (meters, description, fields = {}) =>
  createReport({ ...offsetCoordinate(DEMO_POSITION, meters), description, ...fields });

async function openLocationStep(fields?, deviceState?) {
  const context = await startFormTest(deviceState);
  context.api.state.reports = [
    createReportAt(99, 'Open at 99 m'),
    createReportAt(101, 'Open at 101 m'),
    createReportAt(10, 'Helped at 10 m', { status: 'helped' }),
  ];
  context.api.handle('post', '/reports/{id}/notes', ({ body }) => body);
  await context.openForm();
  await reachLocationStep(fields);
  return context;
}

it('lists only the open reports within 100 m', async () => {
  await openLocationStep();

  expect(await screen.findAllByRole('button', { name: /at \d+ m/ })).toHaveLength(1);
  expect(screen.getByText('Open at 99 m')).toBeOnTheScreen();
});

it('does not request nearby reports offline', async () => {
  const { api } = await openLocationStep({}, { isOnline: false });

  await pressControl('Send');

  await screen.findByText(/Report sent|Pending sync/);
  expect(api.getRequests('get', '/map/items')).toEqual([]);
});

it('sends while the request for nearby reports is pending', async () => {
  const { api, openForm } = await startFormTest();
  api.holdNext('get', '/map/items');
  await openForm();
  await reachLocationStep();

  await pressControl('Send');

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
});

it('replaces the draft with a note on the chosen report', async () => {
  const { api, getRouteNames } = await openLocationStep();
  await pressControl(/Open at 99 m/);

  await pressControl('Add as a note');

  await waitFor(() => expect(getRouteNames()).toEqual(['Tabs', 'ReportDetail']));
  expect(api.getRequests('post', '/reports/{id}/notes')).toMatchObject([
    { params: { id: api.state.reports[0].id }, body: { body: DESCRIPTION } },
  ]);
  expect(getDraft('report')).toBeUndefined();
});

it('asks to shorten a description that exceeds the length of a note', async () => {
  await openLocationStep({ description: 'x'.repeat(301) });
  await pressControl(/Open at 99 m/);

  await pressControl('Add as a note');

  expect(screen.getByText('Use at most 300 characters.')).toBeOnTheScreen();
});

it('keeps the draft when the note fails', async () => {
  const { api } = await openLocationStep();
  api.failNext('post', '/reports/{id}/notes', 'no_response');
  await pressControl(/Open at 99 m/);

  await pressControl('Add as a note');

  await screen.findByText(/We could not reach Pawflare/);
  expect(getDraft('report')?.values.description).toBe(DESCRIPTION);
});

it('warns that a note does not raise an emergency', async () => {
  await openLocationStep({ isEmergency: true });

  await pressControl(/Open at 99 m/);

  expect(await screen.findByText(/not marked as an emergency/)).toBeOnTheScreen();
});

it('asks before dropping an edited note', async () => {
  await openLocationStep();
  await pressControl(/Open at 99 m/);
  await enterText('Your note', 'It moved under the van');

  await pressControl('Back to my report');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without asking after an edited note is added', async () => {
  const { getRouteNames } = await openLocationStep();
  await pressControl(/Open at 99 m/);
  await enterText('Your note', 'It moved under the van');

  // Unlike `pressControl`, this renders the submitting state before the response arrives.
  fireEvent.press(screen.getByRole('button', { name: 'Add as a note' }));

  await waitFor(() => expect(getRouteNames()).toEqual(['Tabs', 'ReportDetail']));
});

it('invalidates the leaderboard, since a note earns a point', async () => {
  await openLocationStep();
  const queryKey = queryKeys.leaderboard('month');
  queryClient.setQueryData(queryKey, { items: [], me: null });
  await pressControl(/Open at 99 m/);

  await pressControl('Add as a note');

  await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
});

it('uses a new client_uuid for a note that was changed after a lost response', async () => {
  const { api, getRouteNames } = await openLocationStep();
  await pressControl(/Open at 99 m/);
  api.failNext('post', '/reports/{id}/notes', 'lost_response');
  await pressControl('Add as a note');
  await screen.findByText(/We could not reach Pawflare/);

  await enterText('Your note', 'It has moved to the corner');
  await pressControl('Add as a note');

  await waitFor(() => expect(getRouteNames()).toContain('ReportDetail'));
  const [first, second] = api.getRequests('post', '/reports/{id}/notes');
  expect(second.body.client_uuid).not.toBe(first.body.client_uuid);
});
