import type { LostPetCard } from '@/types/api.types';
import { expect, offsetCoordinate, scene, t } from '../support';
import { getButton } from '../support/compose';
import {
  addSighting,
  createLaunchTap,
  LONGEST_NAME,
  MIXED_SCRIPT_TEXT,
  repeatText,
  scrollToTop,
} from '../support/detail';

scene('lost pet detail for its owner', async ({ api, openPhone, capture }) => {
  const owner = await api.signIn('camila@example.com');
  const notices: LostPetCard[] = (await owner.request('get', '/me/lostpets')).items;
  const phone = await openPhone(
    owner,
    createLaunchTap(notices.find(({ name }) => name === 'Mishi')!),
  );
  const { page } = phone;
  const heading = page.getByRole('heading', { name: t('card.sightings', { count: 2 }) });
  await expect(heading).toBeVisible();
  await capture(phone, 'lost-pet-detail-owner');

  await scrollToTop(heading);
  await capture(phone, 'lost-pet-detail-sightings');

  await getButton(page, t('lostPet:close.action')).click();
  await capture(phone, 'lost-pet-detail-close');

  await getButton(page, t('lostPet:close.found', { name: 'Mishi' })).click();
  await expect(page.getByText(t('lostPet:status.foundMessage'))).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Mishi' }));
  await capture(phone, 'lost-pet-detail-found');
});

scene('lost pet detail for a neighbour', async ({ api, openPhone, capture }) => {
  const owner = await api.createUser();
  const lostPet = await owner.createLostPet({ name: 'Nube', photos: ['cat-grey-closeup'] });
  const phone = await openPhone(await api.createUser());
  await phone.openFromMap(/Nube/);
  await expect(phone.page.getByText(lostPet.contact_note)).toBeVisible();
  await capture(phone, 'lost-pet-detail');

  await phone.setDevice({ isOnline: false });
  await capture(phone, 'lost-pet-detail-offline');

  await owner.request('post', `/lostpets/${lostPet.id}/close`, { was_found: true });
  await phone.setDevice({ isOnline: true });
  await expect(phone.page.getByText(t('lostPet:gone.message'))).toBeVisible();
  await capture(phone, 'lost-pet-detail-gone');
});

scene('lost pet detail with extreme content', async ({ api, openPhone, capture }) => {
  const owner = await api.createUser();
  const lostPet = await owner.createLostPet({
    name: LONGEST_NAME,
    species: repeatText('Yellow-crested cockatoo ', 50),
    description: repeatText('Answers to a whistle and likes apples. ', 500),
    contact_note: repeatText('Call 099 000 000 at any time. ', 300),
  });
  const phone = await openPhone(owner);
  const { page } = phone;
  await phone.openFromMap(/Maximiliana/);
  await expect(page.getByText(lostPet.contact_note)).toBeAttached();
  await capture(phone, 'lost-pet-detail-extreme');

  await scrollToTop(page.getByRole('heading', { name: t('lostPet:sightings.title') }));
  await capture(phone, 'lost-pet-detail-empty');

  const reporter = await api.createUser({ first_name: LONGEST_NAME });
  await addSighting(reporter, lostPet, {
    ...offsetCoordinate(lostPet, 100, 400),
    note: MIXED_SCRIPT_TEXT,
    storage_keys: [await reporter.uploadPhoto(), await reporter.uploadPhoto('cat-tabby-closeup')],
  });
  await scrollToTop(page.getByRole('heading', { name: t('card.sightings', { count: 1 }) }));
  await capture(phone, 'lost-pet-detail-extreme-sighting');
});
