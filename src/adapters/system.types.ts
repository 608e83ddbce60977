import type { Unsubscribe } from './subscription.types';

/** Keychain or Keystore storage. A value must stay below 2 KB, and can survive an iOS reinstall. */
export interface TokenStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LinksAdapter {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  shareText(message: string): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state, then on each change. The state is only a hint. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface BackgroundTaskAdapter {
  /** Call from the entry module: the system runs the task without mounting any component. */
  defineTask(runTask: () => Promise<void>): void;
  /** Asks the system to run the task periodically, at least 15 minutes apart. */
  scheduleTask(): Promise<void>;
  cancelTask(): Promise<void>;
}
