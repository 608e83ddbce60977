import { screen, waitFor } from '@testing-library/react-native';
import { createLostPet } from '../../../dev/fake-api';
import { DEMO_POSITION } from '../../../dev/fakes/fake-device';
import { enterText, pressControl, startFormTest } from '../../../dev/testing/render-form';

async function openLostPetFields() {
  const context = await startFormTest();
  await context.openForm('NewLostPet');
  await pressControl('Choose photos');
  await pressControl('Next');
  return context;
}

async function openNoticeForm(name) {
  const context = await startFormTest();
  const lostPet = createLostPet();
  context.api.state.lostPets = [lostPet];
  await context.openForm(name, { lostPetId: lostPet.id });
  return { ...context, lostPet };
}

it('posts a notice with its trimmed fields, photo and position', async () => {
  const { api } = await openLostPetFields();
  await enterText("Pet's name", ' Mishi ');
  await pressControl('Cat', 'radio');
  await enterText('Description', 'Grey long hair, no collar');
  await enterText('Contact note', 'Call 099 000 000');
  await pressControl('Next');

  await pressControl('Send');

  await screen.findByText('Notice posted');
  expect(api.state.lostPets).toMatchObject([
    {
      name: 'Mishi',
      species: 'Cat',
      description: 'Grey long hair, no collar',
      contact_note: 'Call 099 000 000',
      photos: [{}],
      ...DEMO_POSITION,
    },
  ]);
});

it('says that the contact note is public', async () => {
  await openLostPetFields();

  expect(screen.getByText('Your contact note is public.')).toBeOnTheScreen();
});

it('saves an edited notice', async () => {
  const { api, lostPet, getRouteNames } = await openNoticeForm('EditLostPet');
  api.handle('patch', '/lostpets/{id}', () => lostPet);
  await enterText('Contact note', 'Ring the bell at the bakery');

  await pressControl('Save');

  await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
  expect(api.getRequests('patch', '/lostpets/{id}')).toMatchObject([
    { body: { name: lostPet.name, contact_note: 'Ring the bell at the bakery' } },
  ]);
});

it('sends a sighting without a photo', async () => {
  const { api, lostPet } = await openNoticeForm('NewSighting');
  await enterText('Note for the owner', 'Crossing the park');
  await pressControl('Next');

  await pressControl('Send');

  await screen.findByText('Sighting sent');
  expect(api.state.sightings).toMatchObject([
    { lost_pet_id: lostPet.id, note: 'Crossing the park', photos: [], ...DEMO_POSITION },
  ]);
});

it('requires a note in a sighting', async () => {
  await openNoticeForm('NewSighting');

  await pressControl('Next');

  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
});
