import type { Adapters } from '@/adapters';

let serviceAdapters: Adapters | null = null;

export function setServiceAdapters(adapters: Adapters): void {
  serviceAdapters = adapters;
}

/** The adapters for code outside React, which also runs in the background task. */
export function getAdapters(): Adapters {
  if (!serviceAdapters) throw new Error('getAdapters requires a previous call to startServices');
  return serviceAdapters;
}
