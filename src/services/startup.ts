import type { Adapters } from '@/adapters';
import { i18n } from '@/locales/i18n';
import { useDeviceStore } from '@/stores/device.store';
import { useDraftStore } from '@/stores/draft.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { hydrateStore } from '@/stores/persisted-store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSessionStore } from '@/stores/session.store';
import { restoreSession } from './local-session';
import { restoreOfflineCache } from './offline-cache';
import { deleteUnreferencedPhotos } from './photo-cleanup';
import { connectQueryManagers } from './query-client';
import { startRevocationRetries } from './revocation';
import { setServiceAdapters } from './service-adapters';
import { removeDraftsOfOutboxItems } from './submit.service';

const PERSISTED_STORES = [
  useSessionStore,
  usePreferencesStore,
  useDeviceStore,
  useDraftStore,
  useOutboxStore,
];

const startupsByAdapters = new WeakMap<Adapters, Promise<void>>();

async function runStartup(adapters: Adapters): Promise<void> {
  setServiceAdapters(adapters);
  connectQueryManagers(adapters.connectivity);
  await Promise.all([...PERSISTED_STORES.map(hydrateStore), restoreOfflineCache()]);
  await restoreSession();
  startRevocationRetries();
  await removeDraftsOfOutboxItems();
  await deleteUnreferencedPhotos();
  await adapters.notifications.configureChannels({
    default: i18n.t('notifications:channels.default'),
    emergency: i18n.t('notifications:channels.emergency'),
  });
}

/**
 * Loads the device's state without waiting for the network. The app and the background task can share a
 * process, so a second call with the same `adapters` joins the first, unless that one failed.
 */
export function startServices(adapters: Adapters): Promise<void> {
  const startup =
    startupsByAdapters.get(adapters) ??
    runStartup(adapters).catch((error: unknown) => {
      startupsByAdapters.delete(adapters);
      throw error;
    });
  startupsByAdapters.set(adapters, startup);
  return startup;
}
