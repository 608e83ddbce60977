import { act } from '@testing-library/react-native';
import { createNotification } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { renderScreen } from '../../../dev/testing/render';
import { useOpenNotification } from '@/hooks/useOpenNotification';

let services;

beforeEach(async () => {
  services = await startTestServices();
  await services.signInAs();
});
afterEach(() => services.stop());

/** Resolves to the report ids of the stack after a tap while the report `open` is shown. */
async function tapNotification(reportId) {
  const mockRender = jest.fn();
  const DetailScreen = () => {
    mockRender(useOpenNotification());
    return null;
  };
  const { navigationRef } = await renderScreen(DetailScreen, {
    adapters: services.adapters,
    name: 'ReportDetail',
    params: { reportId: 'open' },
  });
  const [openNotification] = mockRender.mock.lastCall;
  await act(async () => openNotification(createNotification({ subject_id: reportId })));
  return navigationRef.getRootState().routes.map((route) => route.params.reportId);
}

it('opens another report above the open one', async () => {
  expect(await tapNotification('other')).toEqual(['open', 'other']);
});

it('adds no screen for the report that is already open', async () => {
  expect(await tapNotification('open')).toEqual(['open']);
});
