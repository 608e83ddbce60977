import type {
  BackgroundTaskAdapter,
  ConnectivityAdapter,
  LinksAdapter,
  TokenStorageAdapter,
} from '@/adapters';
import type { FakeDevice } from './fake-device';

export function createFakeLinks(device: FakeDevice): LinksAdapter {
  return {
    async openUrl(url) {
      if (!device.getState().canOpenUrls) throw new Error(`No app handles ${url}`);
      device.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
    },
    async openSettings() {
      device.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
    },
    async shareText(message) {
      device.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, message] }));
    },
  };
}

export function createFakeConnectivity(device: FakeDevice): ConnectivityAdapter {
  return {
    subscribe(listener) {
      listener(device.getState().isOnline);
      return device.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
      });
    },
  };
}

export interface FakeBackgroundTask extends BackgroundTaskAdapter {
  /** Runs the defined task, as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTask(device: FakeDevice): FakeBackgroundTask {
  let definedTask: (() => Promise<void>) | undefined;
  return {
    defineTask(runTask) {
      definedTask = runTask;
    },
    scheduleTask: async () => device.setState({ isBackgroundTaskScheduled: true }),
    cancelTask: async () => device.setState({ isBackgroundTaskScheduled: false }),
    async runTask() {
      if (!definedTask) throw new Error('runTask was called before defineTask');
      await definedTask();
    },
  };
}

export interface FakeTokenStorage extends TokenStorageAdapter {
  items: Map<string, string>;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
