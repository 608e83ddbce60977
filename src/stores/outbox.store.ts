import { z } from 'zod';
import { create } from 'zustand';
import { omitKey } from '@/utils/record';
import { outboxItemSchema, type OutboxItem } from './outbox.schemas';
import { createPersistedStore } from './persisted-store';

export const useOutboxStore = createPersistedStore({
  name: 'pawflare.outbox',
  version: 1,
  schema: z.object({ items: z.array(outboxItemSchema) }),
  initialState: { items: [] },
});

/** The uploaded fraction, from 0 to 1, of each item that is being sent. */
export const useOutboxProgressStore = create<Record<string, number>>(() => ({}));

export function getUserOutboxItems(userId: string | null): OutboxItem[] {
  return useOutboxStore.getState().items.filter((item) => item.userId === userId);
}

export function findOutboxItem(clientUuid: string): OutboxItem | undefined {
  return useOutboxStore.getState().items.find((item) => item.clientUuid === clientUuid);
}

/** Replaces an item with the same `clientUuid`. */
export async function addOutboxItem(newItem: OutboxItem): Promise<void> {
  await useOutboxStore.setState(({ items }) => ({
    items: [...items.filter((item) => item.clientUuid !== newItem.clientUuid), newItem],
  }));
}

/** Does nothing when the item has been removed. */
export async function updateOutboxItem(clientUuid: string, changes: Partial<OutboxItem>) {
  await useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.clientUuid === clientUuid ? { ...item, ...changes } : item)),
  }));
}

export async function removeOutboxItem(clientUuid: string): Promise<void> {
  await useOutboxStore.setState(({ items }) => ({
    items: items.filter((item) => item.clientUuid !== clientUuid),
  }));
}

export function setOutboxProgress(clientUuid: string, fraction: number): void {
  useOutboxProgressStore.setState({ [clientUuid]: fraction });
}

export function clearOutboxProgress(clientUuid: string): void {
  useOutboxProgressStore.setState((progress) => omitKey(progress, clientUuid), true);
}
