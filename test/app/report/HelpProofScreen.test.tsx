import { StackActions } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/query-client';
import { offsetCoordinate } from '@/utils/geo';
import { createReport, createUser, FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import { createClaim, findButton, pressButton } from '../../../dev/testing/detail-support';
import { renderScreen } from '../../../dev/testing/render';
import { HelpProofScreen } from '../../../app/report/HelpProofScreen';

let api, adapters, stop, user, report;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  const badge_progress = [{ code: 'ten_helps', count: 7, required_count: 10, earned_at: null }];
  user = await services.signInAs(createUser({ badge_progress }));
  report = createReport();
  api.state.reports.push(report);
  api.handle('post', '/claims', ({ body: { method } }) => {
    const isVerified = method === 'photo_verified';
    const approval = isVerified ? { state: 'approved', points: 20 } : {};
    report.claims = [createClaim({ helper: user, method, ...approval })];
    if (isVerified) {
      const expires_at = new Date(Date.now() + 15 * 60_000).toISOString();
      Object.assign(report, { status: 'helped', helped_at: report.created_at, expires_at });
    }
    return report.claims[0];
  });
});

afterEach(() => stop());

function renderHelpProof(deviceState = {}) {
  adapters.device.setState(deviceState);
  const params = { reportId: report.id };
  return renderScreen(HelpProofScreen, { adapters, name: 'HelpProof', params });
}

async function takePhoto(deviceState = {}) {
  await renderHelpProof(deviceState);
  await pressButton('Take photo');
}

const getClaimBodies = () => api.getRequests('post', '/claims').map(({ body }) => body);

describe('a verified photo', () => {
  it('sends only the report id and the method', async () => {
    await takePhoto();
    await screen.findByText('Thank you, Camila');

    expect(getClaimBodies()).toEqual([{ report_id: report.id, method: 'photo_verified' }]);
  });

  it('shows the points, the badge progress and the countdown', async () => {
    await takePhoto();

    expect(await screen.findByText('+20 points')).toBeOnTheScreen();
    expect(await screen.findByText('7 of 10')).toBeOnTheScreen();
    expect(await screen.findByRole('timer', { name: /15 minutes/ })).toBeOnTheScreen();
  });

  it('is sent again by Retry without a new photo', async () => {
    const labelImage = jest.spyOn(adapters.imageLabeler, 'labelImage');
    api.failNext('post', '/claims', 'no_response');
    await takePhoto();

    await pressButton('Retry');

    await screen.findByText('Thank you, Camila');
    expect(labelImage).toHaveBeenCalledTimes(1);
  });

  it('is sent again when the connection returns', async () => {
    api.failNext('post', '/claims', 'no_response');
    await takePhoto();
    await screen.findByText('Verified, but not sent yet');

    await act(async () => adapters.device.setState({ isOnline: false }));
    await act(async () => adapters.device.setState({ isOnline: true }));

    expect(await screen.findByText('Thank you, Camila')).toBeOnTheScreen();
  });

  it('asks before the screen is left while it is unsent', async () => {
    api.failNext('post', '/claims', 'no_response');
    const { navigationRef } = await renderHelpProof();
    await pressButton('Take photo');
    await screen.findByText('Verified, but not sent yet');

    await act(async () => navigationRef.dispatch(StackActions.replace('HelpProof')));

    expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
  });

  it('shows success when only the response was lost', async () => {
    api.failNext('post', '/claims', 'lost_response');

    await takePhoto();

    expect(await screen.findByText('Thank you, Camila')).toBeOnTheScreen();
  });

  it('says so when another helper was first', async () => {
    api.interceptNext('post', '/claims', () => {
      Object.assign(report, { status: 'helped', helped_at: report.created_at });
      return new FakeProblem(409, 'invalid_state');
    });

    await takePhoto();

    expect(await screen.findByText('Someone else got there first')).toBeOnTheScreen();
  });

  it('offers no retry when the claim is not allowed', async () => {
    api.failNext('post', '/claims', new FakeProblem(409, 'claim_not_allowed'));

    await takePhoto();

    await screen.findByText('Your help could not be recorded');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('a failed check', () => {
  it.each([
    ['No animal found in the photo', { cameraPhoto: 'wall-brick' }],
    ['Your phone could not check the photo', { imageLabels: 'error' }],
    ['You are too far from the spot', { position: offsetCoordinate(DEMO_POSITION, 151, 0) }],
    ['Your position is simulated', { isLocationMocked: true }],
    ['Your position is out of date', { fixAgeMs: 121_000 }],
    ['Your position is not accurate enough', { accuracyMeters: 151 }],
    ['Location is off on this phone', { hasLocationServices: false }],
  ])('shows "%s" and creates no claim', async (title, deviceState) => {
    await takePhoto(deviceState);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(getClaimBodies()).toEqual([]);
  });

  it('accepts another photo', async () => {
    await takePhoto({ cameraPhoto: 'wall-brick' });
    await pressButton('Take another photo');
    act(() => adapters.device.setState({ cameraPhoto: 'dog-porch' }));

    await pressButton('Take photo');

    expect(await screen.findByText('Thank you, Camila')).toBeOnTheScreen();
  });

  it('offers no second request while one is pending', async () => {
    report.claims = [createClaim({ helper: user })];

    await takePhoto({ cameraPhoto: 'wall-brick' });

    await screen.findByText(/You have already asked Mateo/);
    expect(screen.queryByRole('button', { name: 'Request confirmation' })).toBeNull();
  });
});

it('requests confirmation after Skip', async () => {
  await renderHelpProof();
  await pressButton('Skip');

  await pressButton('Request confirmation');

  await screen.findByText('Request sent');
  expect(getClaimBodies()).toEqual([{ report_id: report.id, method: 'owner_request' }]);
});

describe('closing the screen during labeling', () => {
  async function closeDuringLabeling() {
    let resolveLabels;
    adapters.imageLabeler.labelImage = () => new Promise((resolve) => (resolveLabels = resolve));
    await takePhoto();
    await waitFor(() => expect(adapters.photoFiles.temporaryFiles.size).toBe(2));
    screen.unmount();
    await act(async () => resolveLabels([{ text: 'Cat', confidence: 0.9 }]));
  }

  it('deletes the photo', async () => {
    await closeDuringLabeling();

    expect(adapters.photoFiles.temporaryFiles.size).toBe(0);
  });

  it('creates no claim', async () => {
    await closeDuringLabeling();

    const mutations = queryClient.getMutationCache().getAll();
    expect(mutations.map(({ state }) => state.variables)).not.toContain('photo_verified');
  });
});

describe('permissions', () => {
  it('prompts for the camera on first use', async () => {
    await renderHelpProof({ cameraPermission: 'undetermined' });

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  it('prompts again on request after a denial', async () => {
    await renderHelpProof({ cameraPermission: 'denied' });

    await pressButton('Allow');

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  it.each([
    ['Allow the camera to show your help', { cameraPermission: 'blocked' }],
    ['Allow location to show you are there', { locationPermission: 'blocked' }],
    ['Turn on precise location', { isLocationPrecise: false }],
  ])('links "%s" to the settings', async (title, deviceState) => {
    await renderHelpProof(deviceState);
    await screen.findByText(title);

    await pressButton('Open settings');

    expect(adapters.device.getState().settingsOpenCount).toBe(1);
  });

  it('can request confirmation without the camera', async () => {
    await renderHelpProof({ cameraPermission: 'blocked' });

    await pressButton('Request confirmation');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });
});

it('restarts a camera that failed to start', async () => {
  await renderHelpProof({ cameraPhoto: null });
  await screen.findByText('The camera is not working');
  adapters.device.setState({ cameraPhoto: 'dog-porch' });

  await pressButton('Retry');

  expect(await findButton('Take photo')).toBeOnTheScreen();
});
