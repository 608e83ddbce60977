import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

const UNREADABLE_KEY_SUFFIX = '.unreadable';

interface PersistedStoreOptions<TState> {
  /** The AsyncStorage key. */
  name: string;
  version: number;
  schema: z.ZodType<TState>;
  initialState: TState;
}

/** Returns null when `json` is malformed or does not match `schema`. */
export function parseStoredJson<TValue>(json: string, schema: z.ZodType<TValue>): TValue | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function createValidatedStorage<TState>(
  version: number,
  schema: z.ZodType<TState>,
): PersistStorage<TState, Promise<void>> {
  const valueSchema = z.object({ version: z.literal(version), state: schema });
  return {
    async getItem(name) {
      const json = await AsyncStorage.getItem(name);
      if (json === null) return null;
      const value = parseStoredJson(json, valueSchema);
      // The next write replaces an unreadable value, so a copy is kept for a later release to recover.
      if (!value) await AsyncStorage.setItem(name + UNREADABLE_KEY_SUFFIX, json);
      return value;
    },
    setItem: (name, value) => AsyncStorage.setItem(name, JSON.stringify(value)),
    removeItem: (name) => AsyncStorage.removeItem(name),
  };
}

/** A zustand store whose `setState` resolves when the state is on disk. `hydrateStore` loads it. */
export function createPersistedStore<TState extends object>(
  options: PersistedStoreOptions<TState>,
) {
  const { name, version, schema, initialState } = options;
  return create<TState>()(
    persist(() => initialState, {
      name,
      version,
      storage: createValidatedStorage(version, schema),
      merge: (storedState) => (storedState as TState | undefined) ?? initialState,
      skipHydration: true,
    }),
  );
}

interface HydratableStore {
  persist: { rehydrate(): Promise<void> | void; hasHydrated(): boolean };
}

/** Rejects when the read fails: continuing would overwrite the stored state with an empty one. */
export async function hydrateStore(store: HydratableStore): Promise<void> {
  await store.persist.rehydrate();
  if (!store.persist.hasHydrated()) throw new Error('Reading a store from AsyncStorage failed');
}

export async function hasUnreadableState(): Promise<boolean> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.some((key) => key.endsWith(UNREADABLE_KEY_SUFFIX));
}
