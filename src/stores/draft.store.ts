import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { omitKey } from '@/utils/record';
import { createPersistedStore } from './persisted-store';
import { requireUserId, useUserId } from './session.store';
import { coordinateSchema, needSchema } from './stored.schemas';

/** One draft per form. A key's suffix is the id of the sighted pet or of the edited record. */
export type DraftKey =
  'report' | 'lost_pet' | `${'sighting' | 'report_edit' | 'lost_pet_edit'}:${string}`;

const draftSchema = z.object({
  /** Becomes the request's `client_uuid`, so submitting one draft twice creates one item. */
  clientUuid: z.string(),
  values: z
    .object({
      need: needSchema,
      description: z.string(),
      is_emergency: z.boolean(),
      name: z.string(),
      species: z.string(),
      contact_note: z.string(),
      note: z.string(),
    })
    .partial(),
  /** `isManual` marks a position that a GPS fix must not replace. */
  position: coordinateSchema
    .extend({ isManual: z.boolean(), accuracyMeters: z.number().nullish() })
    .nullable(),
  photoNames: z.array(z.string()),
  /** In an edit, the record's uploaded photos that the user has not removed. */
  keptStorageKeys: z.array(z.string()).optional(),
  /** True while the system camera or gallery is open, during which Android can kill the app. */
  isPickingPhotos: z.boolean().optional(),
  step: z.int(),
  /** Set when the draft restores a refused item, which keeps its time of creation. */
  createdAt: z.number().optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export const useDraftStore = createPersistedStore({
  name: 'pawflare.drafts',
  version: 1,
  schema: z.object({ draftsByUserId: z.record(z.string(), z.record(z.string(), draftSchema)) }),
  initialState: { draftsByUserId: {} },
});

export function getUserDrafts(userId: string): Record<string, Draft> {
  return useDraftStore.getState().draftsByUserId[userId] ?? {};
}

async function setUserDrafts(userId: string, drafts: Record<string, Draft>): Promise<void> {
  await useDraftStore.setState(({ draftsByUserId }) => ({
    draftsByUserId: { ...draftsByUserId, [userId]: drafts },
  }));
}

export function getDraft(key: DraftKey): Draft | undefined {
  return getUserDrafts(requireUserId())[key];
}

export function useDraft(key: DraftKey): Draft | undefined {
  const userId = useUserId();
  return useDraftStore((state) => (userId ? state.draftsByUserId[userId]?.[key] : undefined));
}

function createDraft(): Draft {
  return { clientUuid: randomUUID(), values: {}, position: null, photoNames: [], step: 0 };
}

/** Creates the draft when it is absent. Each field of `changes` replaces the stored one. */
export function updateDraft(key: DraftKey, changes: Partial<Draft>): Promise<void> {
  const userId = requireUserId();
  const drafts = getUserDrafts(userId);
  const draft = { ...(drafts[key] ?? createDraft()), ...changes };
  return setUserDrafts(userId, { ...drafts, [key]: draft });
}

/** Leaves the photo files in place. `discardDraft` also deletes them. */
export function removeDraft(userId: string, key: string): Promise<void> {
  return setUserDrafts(userId, omitKey(getUserDrafts(userId), key));
}

export async function removeUserDrafts(userId: string): Promise<void> {
  await useDraftStore.setState(({ draftsByUserId }) => ({
    draftsByUserId: omitKey(draftsByUserId, userId),
  }));
}
