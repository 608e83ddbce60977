import { randomUUID } from 'node:crypto';
import type { Photo, PublicUser } from '@/types/api.types';
import type { FakeApi, FakeRequest } from './fake-api';
import { createList, FakeProblem, findRecord, type FakeState } from './fake-state';
import { createLostPet, createPhoto, createReport, createSighting } from './records';

interface CreateBody {
  client_uuid: string;
  storage_keys?: string[];
}

/** Stores one record per user and `client_uuid`, and answers a replay as the API contract says. */
function storeOnce<TRecord extends { id: string }>(
  state: FakeState,
  records: TRecord[],
  { body, getUser }: FakeRequest<CreateBody>,
  createRecord: (author: PublicUser, photos: Photo[]) => TRecord,
): TRecord {
  const { id, first_name } = getUser();
  const key = `${id} ${body.client_uuid}`;
  const recordId = state.recordIdsByClientUuid.get(key);
  if (recordId) return findRecord(records, recordId, new FakeProblem(410, 'already_processed'));

  const storageKeys = body.storage_keys ?? [];
  if (!storageKeys.every((storageKey) => state.uploads.has(storageKey))) {
    throw new FakeProblem(400, 'media_not_found');
  }
  const record = createRecord({ id, first_name }, storageKeys.map(createPhoto));
  state.recordIdsByClientUuid.set(key, record.id);
  records.unshift(record);
  return record;
}

export function addContentRoutes(api: FakeApi): void {
  const { state } = api;

  api.handle('post', '/media', ({ body }) => {
    const fileName = /name="photo"; filename="(.+)"/.exec(String(body))?.[1];
    if (!fileName) throw new FakeProblem(400, 'invalid_input');
    const storageKey = randomUUID();
    state.uploads.set(storageKey, fileName);
    return { storage_key: storageKey };
  });

  api.handleStream('/reports/stream');
  api.handleStream('/reports/{id}/stream');
  api.handle('post', '/reports', (request) =>
    storeOnce(state, state.reports, request, (owner, photos) =>
      createReport({ ...request.body, owner, photos }),
    ),
  );
  api.handle('get', '/reports/{id}', ({ params }) => findRecord(state.reports, params.id));
  api.handle('get', '/me/reports', ({ getUser }) =>
    createList(state.reports.filter(({ owner }) => owner.id === getUser().id)),
  );

  api.handleStream('/lostpets/{id}/stream');
  api.handle('post', '/lostpets', (request) =>
    storeOnce(state, state.lostPets, request, (owner, photos) =>
      createLostPet({ ...request.body, owner, photos }),
    ),
  );
  api.handle('get', '/lostpets/{id}', ({ params }) => findRecord(state.lostPets, params.id));
  api.handle('get', '/me/lostpets', ({ getUser }) =>
    createList(state.lostPets.filter(({ owner }) => owner.id === getUser().id)),
  );

  api.handle('post', '/sightings', (request) =>
    storeOnce(state, state.sightings, request, (reporter, photos) =>
      createSighting({ ...request.body, reporter, photos }),
    ),
  );
  api.handle('get', '/sightings', ({ query }) =>
    createList(state.sightings.filter(({ lost_pet_id }) => lost_pet_id === query.lost_pet_id)),
  );
}
