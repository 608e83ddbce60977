import { randomUUID } from 'node:crypto';
import type { DemoLostPet, DemoSighting } from './demo.types.js';
import { seedCase } from './seed-case.js';
import { seedNotification } from './seed-notification.js';
import { seedPhotos } from './seed-photos.js';
import { getPastTime, type Seeder } from './seeder.js';

async function seedSighting(
  seeder: Seeder,
  lostPet: DemoLostPet & { id: string },
  sighting: DemoSighting,
) {
  const { context, transaction, userIds } = seeder;
  const id = randomUUID();
  const createdAt = getPastTime(context, sighting.ageMinutes);
  await transaction
    .insertInto('sightings')
    .values({
      id,
      lost_pet_id: lostPet.id,
      reporter_id: userIds[sighting.user],
      ...sighting.position,
      note: sighting.note,
      observed_at: createdAt,
      created_at: createdAt,
    })
    .execute();
  await seedPhotos(seeder, 'sighting', id, sighting);
  await seedNotification(seeder, sighting, [lostPet.user], {
    type: 'sighting_added',
    lost_pet_id: lostPet.id,
    sighting_id: id,
  });
}

export async function seedLostPet(seeder: Seeder, lostPet: DemoLostPet): Promise<void> {
  const { context, transaction, userIds } = seeder;
  const { user, description, sightings = [], reunionAgeMinutes } = lostPet;
  const id = randomUUID();
  const createdAt = getPastTime(context, lostPet.ageMinutes);
  await transaction
    .insertInto('lost_pets')
    .values({
      id,
      owner_id: userIds[user],
      client_uuid: randomUUID(),
      name: lostPet.name,
      species: lostPet.species,
      description,
      contact_note: lostPet.contactNote,
      ...lostPet.position,
      observed_at: createdAt,
      created_at: createdAt,
      ...(reunionAgeMinutes !== undefined && {
        status: 'closed',
        was_found: true,
        closed_at: getPastTime(context, reunionAgeMinutes),
      }),
    })
    .execute();
  await seedPhotos(seeder, 'lost_pet', id, lostPet);
  for (const sighting of sightings) await seedSighting(seeder, { ...lostPet, id }, sighting);
  if (reunionAgeMinutes !== undefined) {
    const reporterKeys = sightings.map((sighting) => sighting.user);
    await seedNotification(seeder, { user, ageMinutes: reunionAgeMinutes }, reporterKeys, {
      type: 'lost_pet_found',
      lost_pet_id: id,
    });
  }
  if (lostPet.moderationCase) {
    const target = { type: 'lost_pet', id, author: user, text: description } as const;
    await seedCase(seeder, lostPet.moderationCase, target);
  }
}
