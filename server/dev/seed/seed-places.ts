import type { Seeder } from './seeder.js';

const DEMO_ADDRESS = 'Demo data';

/** Invented. The numbers are in the North American range reserved for fiction. */
const DEMO_PLACES = [
  {
    kind: 'shelter',
    name: 'Sample shelter Cordón',
    lat: -34.8968,
    lng: -56.1829,
    phone: '+12025550141',
    opening_hours: 'Mo-Sa 10:00-18:00',
  },
  {
    kind: 'shelter',
    name: 'Sample shelter Pocitos',
    lat: -34.9082,
    lng: -56.1503,
    phone: '+12025550162',
    opening_hours: 'Tu-Su 09:00-17:00',
  },
  { kind: 'shelter', name: 'Sample shelter Prado', lat: -34.8612, lng: -56.2021 },
  {
    kind: 'vet',
    name: 'Sample night clinic',
    lat: -34.9021,
    lng: -56.1696,
    phone: '+12025550183',
    opening_hours: '24/7',
  },
];

export async function seedPlaces({ transaction }: Seeder): Promise<void> {
  // Places have no owner, so those of an earlier seed survive the deletion of the demo users.
  await transaction.deleteFrom('places').where('address', '=', DEMO_ADDRESS).execute();
  await transaction
    .insertInto('places')
    .values(DEMO_PLACES.map((place) => ({ ...place, address: DEMO_ADDRESS })))
    .execute();
}
