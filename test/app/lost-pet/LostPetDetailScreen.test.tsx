import { screen, waitFor } from '@testing-library/react-native';
import { createLostPet, createSighting } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { emitItemChange, findButton, pressButton } from '../../../dev/testing/detail-support';
import { renderScreen } from '../../../dev/testing/render';
import { LostPetDetailScreen } from '../../../app/lost-pet/LostPetDetailScreen';

let api, adapters, stop, user, lostPet;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  user = await services.signInAs();
  lostPet = createLostPet();
  api.state.lostPets.push(lostPet);
  api.handle('post', '/lostpets/{id}/close', ({ body }) =>
    Object.assign(lostPet, { status: 'closed', was_found: body.was_found }),
  );
});

afterEach(() => stop());

function renderDetail(changes = {}) {
  Object.assign(lostPet, changes);
  const params = { lostPetId: lostPet.id };
  return renderScreen(LostPetDetailScreen, { adapters, name: 'LostPetDetail', params });
}

function addSighting(overrides = {}) {
  const sighting = createSighting({ lost_pet_id: lostPet.id, ...overrides });
  api.state.sightings.unshift(sighting);
  return sighting;
}

describe('a neighbour', () => {
  it('can report a sighting but not close the notice', async () => {
    await renderDetail();

    await findButton('I saw it');
    expect(screen.queryByRole('button', { name: 'Close notice' })).toBeNull();
  });

  it('shares the name, the location and the contact note', async () => {
    await renderDetail();

    await pressButton('Share');

    expect(adapters.device.getState().sharedTexts).toEqual([
      expect.stringMatching(/Luna \(Dog\).*-34\.906000,-56\.176000.*Call 099 000 000/s),
    ]);
  });

  it('is told when the notice is gone', async () => {
    api.state.lostPets = [];

    await renderDetail();

    expect(await screen.findByText('This notice is no longer available')).toBeOnTheScreen();
  });
});

describe('the owner', () => {
  it('is warned about payment scams', async () => {
    await renderDetail({ owner: user });

    expect(await screen.findByText(/Never pay in advance/)).toBeOnTheScreen();
  });

  it('opens the edit form from the menu', async () => {
    const { navigationActions } = await renderDetail({ owner: user });
    await pressButton('More options');

    await pressButton('Edit');

    await waitFor(() =>
      expect(navigationActions).toMatchObject([{ payload: { name: 'EditLostPet' } }]),
    );
  });

  it('sees a new sighting live', async () => {
    await renderDetail({ owner: user });
    await screen.findByText(/No sightings yet/);

    const sighting = addSighting();
    await emitItemChange(api, 'lost_pet');

    expect(await screen.findByText(sighting.note)).toBeOnTheScreen();
  });

  it('gets directions to the oldest sighting as number 1', async () => {
    addSighting({ lat: 1, lng: 1 });
    addSighting({ lat: 2, lng: 2 });
    await renderDetail({ owner: user });

    await pressButton('Directions to sighting 1');

    expect(adapters.device.getState().openedUrls).toEqual([
      expect.stringContaining('1.000000,1.000000'),
    ]);
  });

  it('sees the first page numbered from the total count', async () => {
    api.handle('get', '/sightings', () => ({ items: [createSighting()], next_cursor: 'second' }));

    await renderDetail({ owner: user, sighting_count: 60 });

    expect(await findButton('Directions to sighting 60')).toBeOnTheScreen();
  });

  it('can flag a sighting', async () => {
    const sighting = addSighting();
    const { navigationActions } = await renderDetail({ owner: user });
    await pressButton('Options for the sighting by Mateo');

    await pressButton('Report abuse');

    const params = { targetType: 'sighting', targetId: sighting.id };
    await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { params } }]));
  });

  it.each([
    ['Yes, Luna is home', 'Luna is home'],
    ['No, close it anyway', 'This notice is closed'],
  ])('closes the notice with "%s"', async (answer, title) => {
    await renderDetail({ owner: user });
    await pressButton('Close notice');

    await pressButton(answer);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
