import { screen, waitFor } from '@testing-library/react-native';
import { getDraft } from '@/stores/draft.store';
import { offsetCoordinate } from '@/utils/geo';
import { createPhoto, createReport } from '../../../dev/fake-api';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import { enterText, pressControl, startFormTest } from '../../../dev/testing/render-form';

const REPORT_POSITION = offsetCoordinate(DEMO_POSITION, 800);
const NEW_DESCRIPTION = 'It moved to the doorway of number 12';

async function openEditForm(fields = {}, deviceState = {}) {
  const context = await startFormTest(deviceState);
  const { api, getRouteNames } = context;
  const photos = [createPhoto('first'), createPhoto('second')];
  const report = createReport({ ...REPORT_POSITION, photos, ...fields });
  api.state.reports = [report];
  api.handle('patch', '/reports/{id}', ({ body }) => ({ ...report, ...body }));
  await context.openForm('EditReport', { reportId: report.id });

  /** Resolves to the request body. */
  async function saveForm() {
    await pressControl('Save');
    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
    return api.getRequests('patch', '/reports/{id}').at(-1).body;
  }
  return { ...context, report, saveForm };
}

it("keeps the report's position instead of the device's", async () => {
  const { saveForm } = await openEditForm();
  await enterText('Description', NEW_DESCRIPTION);

  expect(await saveForm()).toMatchObject({ description: NEW_DESCRIPTION, ...REPORT_POSITION });
});

it('does not ask for a pin when location is denied', async () => {
  await openEditForm({}, { locationPermission: 'denied' });

  await screen.findByText('Reported spot');

  expect(screen.queryByText("Pawflare can't see your location.")).toBeNull();
});

it('sends the keys of the kept photos, then those of new uploads', async () => {
  const { api, saveForm } = await openEditForm();
  await pressControl('Remove photo 1');
  await pressControl('Camera');

  const { storage_keys } = await saveForm();

  expect(storage_keys).toEqual(['second', ...api.state.uploads.keys()]);
  expect(storage_keys).toHaveLength(2);
});

it('counts the kept photos towards the maximum', async () => {
  await openEditForm();
  await pressControl('Camera');

  await pressControl('Camera');

  expect(screen.getByText('The maximum is 3 photos.')).toBeOnTheScreen();
});

it('refuses to save without a photo', async () => {
  await openEditForm();
  await pressControl('Remove photo 1');
  await pressControl('Remove photo 1');

  await pressControl('Save');

  expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
});

it('keeps the changes for another attempt when saving fails', async () => {
  const { api, saveForm } = await openEditForm();
  api.failNext('patch', '/reports/{id}', 'no_response');
  await enterText('Description', NEW_DESCRIPTION);
  await pressControl('Save');
  await screen.findByText(/We could not reach Pawflare/);

  expect(await saveForm()).toMatchObject({ description: NEW_DESCRIPTION });
});

it('discards the changes after confirmation', async () => {
  const { report, getRouteNames } = await openEditForm();
  await enterText('Description', NEW_DESCRIPTION);

  await pressControl('Close');
  await pressControl('Discard');

  expect(getRouteNames()).toEqual(['Tabs']);
  expect(getDraft(`report_edit:${report.id}`)).toBeUndefined();
});

it('shows no form when the report status is helped', async () => {
  await openEditForm({ status: 'helped' });

  expect(await screen.findByText('This can no longer be edited')).toBeOnTheScreen();
});
