import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStoredJson } from '@/stores/persisted-store';
import { getUserId } from '@/stores/session.store';

/** Increment when a cached response changes shape: entries of another version are ignored. */
const CACHE_VERSION = 1;
/** AsyncStorage holds 6 MB in all on Android, and the outbox must always fit beside the cache. */
const MAX_ENTRY_LENGTH = 200_000;

/** Each slot holds the latest result of one kind of query, whatever its parameters. */
const OFFLINE_SLOTS = [
  'pins',
  'mapItems',
  'nearestCity',
  'places',
  'myReports',
  'myLostPets',
  'hotline',
  'me',
  'inbox',
] as const;

export type OfflineSlot = (typeof OFFLINE_SLOTS)[number];

const entrySchema = z.object({
  version: z.literal(CACHE_VERSION),
  userId: z.string(),
  updatedAt: z.number(),
  data: z.unknown(),
});

type OfflineEntry = z.infer<typeof entrySchema>;

const entriesBySlot = new Map<OfflineSlot, OfflineEntry>();

function getStorageKey(slot: OfflineSlot): string {
  return `pawflare.cache.${slot}`;
}

export async function restoreOfflineCache(): Promise<void> {
  entriesBySlot.clear();
  await Promise.all(
    OFFLINE_SLOTS.map(async (slot) => {
      const json = await AsyncStorage.getItem(getStorageKey(slot));
      const entry = json && parseStoredJson(json, entrySchema);
      if (entry) entriesBySlot.set(slot, entry);
    }),
  );
}

export function readOfflineEntry(slot: OfflineSlot): OfflineEntry | undefined {
  const entry = entriesBySlot.get(slot);
  return entry?.userId === getUserId() ? entry : undefined;
}

/** An entry longer than `MAX_ENTRY_LENGTH` is kept in memory only. */
export async function writeOfflineEntry(slot: OfflineSlot, data: unknown, updatedAt: number) {
  const userId = getUserId();
  if (userId === null) return;
  const entry: OfflineEntry = { version: CACHE_VERSION, userId, updatedAt, data };
  entriesBySlot.set(slot, entry);
  const json = JSON.stringify(entry);
  if (json.length <= MAX_ENTRY_LENGTH) await AsyncStorage.setItem(getStorageKey(slot), json);
}

export async function clearOfflineCache(): Promise<void> {
  entriesBySlot.clear();
  await AsyncStorage.multiRemove(OFFLINE_SLOTS.map(getStorageKey));
}
