import { z } from 'zod';
import type { User } from '@/types/api.types';
import { createPersistedStore } from './persisted-store';

/** The part of the account that the app needs to open offline. `useMe` has the rest. */
export type SessionUser = Pick<
  User,
  'id' | 'email' | 'first_name' | 'last_name' | 'role' | 'suspended'
>;

const sessionUserSchema: z.ZodType<SessionUser> = z.object({
  id: z.string(),
  email: z.string(),
  first_name: z.string(),
  last_name: z.string(),
  role: z.enum(['user', 'moderator']),
  suspended: z.boolean(),
});

export const useSessionStore = createPersistedStore({
  name: 'pawflare.session',
  version: 1,
  schema: z.object({ user: sessionUserSchema.nullable() }),
  initialState: { user: null },
});

export async function setSessionUser(user: SessionUser | null): Promise<void> {
  await useSessionStore.setState({ user: user && sessionUserSchema.parse(user) });
}

export function getUserId(): string | null {
  return useSessionStore.getState().user?.id ?? null;
}

export function requireUserId(): string {
  const userId = getUserId();
  if (userId === null) throw new Error('This operation requires a signed-in user');
  return userId;
}

export function useUserId(): string | null {
  return useSessionStore((state) => state.user?.id ?? null);
}
