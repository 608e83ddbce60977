import { useShallow } from 'zustand/react/shallow';
import type { OutboxItem } from '@/stores/outbox.schemas';
import { useOutboxStore } from '@/stores/outbox.store';
import { useUserId } from '@/stores/session.store';

/** The signed-in user's pending and refused items, oldest first. */
export function useOutboxItems(): OutboxItem[] {
  const userId = useUserId();
  return useOutboxStore(useShallow(({ items }) => items.filter((item) => item.userId === userId)));
}
