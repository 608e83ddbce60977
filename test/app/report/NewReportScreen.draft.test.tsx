import { act, screen, waitFor } from '@testing-library/react-native';
import { getDraft } from '@/stores/draft.store';
import { offsetCoordinate } from '@/utils/geo';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import {
  DESCRIPTION,
  pressControl,
  reachLocationStep,
  startFormTest,
} from '../../../dev/testing/render-form';

const DISTANT_POSITION = offsetCoordinate(DEMO_POSITION, 2000);

describe('after the app is killed', () => {
  it('sends the restored photo, fields and position', async () => {
    const { api, device, openForm, restartApp } = await startFormTest();
    await openForm();
    await reachLocationStep({ isEmergency: true });
    await restartApp();
    device.setState({ position: DISTANT_POSITION });
    await openForm();

    await pressControl('Send');

    await screen.findByText('Report sent');
    expect(api.state.reports).toMatchObject([
      {
        need: 'health',
        description: DESCRIPTION,
        is_emergency: true,
        photos: [{}],
        ...DEMO_POSITION,
      },
    ]);
  });

  it('warns when the user is far from the restored pin', async () => {
    const { device, openForm, restartApp } = await startFormTest();
    await openForm();
    await reachLocationStep();
    await restartApp();
    device.setState({ position: DISTANT_POSITION });

    await openForm();

    expect(screen.getByText(/You are now .+ from this pin/)).toBeOnTheScreen();
  });

  it('does not reuse the position of a form that was left empty', async () => {
    const { device, openForm, restartApp } = await startFormTest();
    await openForm();
    await restartApp();
    device.setState({ position: null });
    await openForm();

    await reachLocationStep();

    expect(screen.queryByLabelText('Your pin')).toBeNull();
  });

  it('recovers the photo that the system camera took', async () => {
    const { adapters, device, openForm, restartApp } = await startFormTest();
    adapters.photoPicker.takePhoto = () => new Promise(() => undefined);
    await openForm();
    await pressControl('Camera');
    await restartApp();
    device.setState({ pendingPhotos: ['dog-porch'] });

    await openForm();

    expect(screen.getByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it("leaves another form's pending photo alone", async () => {
    const { device, openForm } = await startFormTest({ pendingPhotos: ['dog-porch'] });

    await openForm();

    expect(device.getState().pendingPhotos).toEqual(['dog-porch']);
  });

  it('empties the form on Start over', async () => {
    const { openForm, restartApp } = await startFormTest();
    await openForm();
    await reachLocationStep();
    await restartApp();
    await openForm();

    await pressControl('Start over');
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes an empty form without asking', async () => {
    const { openForm, getRouteNames } = await startFormTest();
    await openForm();

    await pressControl('Close');

    expect(getRouteNames()).toEqual(['Tabs']);
  });

  it('stays open when the question is cancelled', async () => {
    const { openForm, getRouteNames } = await startFormTest();
    await openForm();
    await reachLocationStep();

    await pressControl('Close');
    await pressControl('Cancel');

    expect(getRouteNames()).toEqual(['Tabs', 'NewReport']);
  });

  it('keeps the draft on request', async () => {
    const { openForm, getRouteNames } = await startFormTest();
    await openForm();
    await reachLocationStep();

    await pressControl('Close');
    await pressControl('Keep as a draft');

    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
    expect(getDraft('report')?.values.description).toBe(DESCRIPTION);
  });

  it('deletes the draft and its photo files on Discard', async () => {
    const { adapters, openForm, getRouteNames } = await startFormTest();
    await openForm();
    await reachLocationStep();

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
    expect(getDraft('report')).toBeUndefined();
    expect(adapters.photoFiles.storedFiles.size).toBe(0);
  });

  it("goes back one step on Android's back action", async () => {
    const { navigation, openForm } = await startFormTest();
    await openForm();
    await reachLocationStep();

    await act(async () => navigation.goBack());

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
  });

  it('opens the lost-pet form in its place', async () => {
    const { openForm, getRouteNames } = await startFormTest();
    await openForm();

    await pressControl('Lost your own pet?');

    expect(getRouteNames()).toEqual(['Tabs', 'NewLostPet']);
  });
});
