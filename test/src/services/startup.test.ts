import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDeviceStore } from '@/stores/device.store';
import { getDraft, useDraftStore } from '@/stores/draft.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSessionStore } from '@/stores/session.store';
import { createFakeAdapters } from '../../../dev/fakes';
// What release 1.0 writes. Never edit it: add a fixture for each new version.
import storageVersion1 from '../../../dev/testing/storage-version-1.json';
import { readOfflineEntry, writeOfflineEntry } from '@/services/offline-cache';
import { startServices } from '@/services/startup';

const PHOTO_NAMES = ['draft.jpg', 'report.jpg', 'notice.jpg'];

let adapters;

const storeJson = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

beforeEach(async () => {
  adapters = createFakeAdapters();
  PHOTO_NAMES.forEach((name) => adapters.photoFiles.storedFiles.set(name, 'photo'));
  await adapters.tokenStorage.setItem(
    'pawflare.tokens',
    '{"access_token":"a","refresh_token":"r"}',
  );
  for (const [key, value] of Object.entries(storageVersion1)) await storeJson(key, value);
});

describe('state of version 1', () => {
  it.each([
    ['pawflare.session', useSessionStore],
    ['pawflare.preferences', usePreferencesStore],
    ['pawflare.device', useDeviceStore],
    ['pawflare.drafts', useDraftStore],
    ['pawflare.outbox', useOutboxStore],
  ])('opens %s', async (key, store) => {
    await startServices(adapters);

    expect(store.getState()).toMatchObject(storageVersion1[key].state);
  });

  it('keeps the photos that it names', async () => {
    await startServices(adapters);

    expect(await adapters.photoFiles.listPhotos()).toEqual(PHOTO_NAMES);
  });
});

describe.each([
  ['malformed JSON', '{"version":1,"sta'],
  ['a later version', '{"version":99,"state":{"items":[]}}'],
  ['an invalid item', '{"version":1,"state":{"items":[{"clientUuid":1}]}}'],
])('an outbox with %s', (_, json) => {
  beforeEach(() => AsyncStorage.setItem('pawflare.outbox', json));

  it('opens empty', async () => {
    await startServices(adapters);

    expect(useOutboxStore.getState().items).toEqual([]);
  });

  it('is kept for recovery, with its photos', async () => {
    await startServices(adapters);

    expect(await AsyncStorage.getItem('pawflare.outbox.unreadable')).toBe(json);
    expect(await adapters.photoFiles.listPhotos()).toEqual(PHOTO_NAMES);
  });
});

describe('startServices', () => {
  it('rejects when storage cannot be read, and succeeds when called again', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Disk I/O error'));

    await expect(startServices(adapters)).rejects.toThrow('AsyncStorage');
    await startServices(adapters);

    expect(useSessionStore.getState().user.id).toBe('user-1');
  });

  it('removes a draft that was already moved to the outbox when the app was killed', async () => {
    const drafts = structuredClone(storageVersion1['pawflare.drafts']);
    drafts.state.draftsByUserId['user-1'].report.clientUuid = 'item-1';
    await storeJson('pawflare.drafts', drafts);

    await startServices(adapters);

    expect(getDraft('report')).toBeUndefined();
  });
});

describe('the offline cache', () => {
  const entry = storageVersion1['pawflare.cache.hotline'];

  it('restores an entry with its date', async () => {
    await startServices(adapters);

    expect(readOfflineEntry('hotline')).toEqual(entry);
  });

  it.each([{ version: 0 }, { userId: 'user-2' }])('ignores an entry with %j', async (changes) => {
    await storeJson('pawflare.cache.hotline', { ...entry, ...changes });

    await startServices(adapters);

    expect(readOfflineEntry('hotline')).toBeUndefined();
  });

  it('does not store an entry above the size limit', async () => {
    await startServices(adapters);

    await writeOfflineEntry('places', 'x'.repeat(200_000), 1);

    expect(await AsyncStorage.getItem('pawflare.cache.places')).toBeNull();
  });
});
