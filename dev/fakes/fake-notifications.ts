import type { NotificationData, NotificationsAdapter, PushGateway, PushMessage } from '@/adapters';
import type { FakeDevice } from './fake-device';
import { createFakePermission } from './fake-permission';

export interface FakeNotifications extends NotificationsAdapter {
  tapNotification(id: string): void;
}

export function createFakeNotifications(device: FakeDevice): FakeNotifications {
  const tapListeners = new Set<(data: NotificationData) => void>();

  function getOtherNotifications(id: string) {
    return device.getState().notifications.filter((notification) => notification.id !== id);
  }

  return {
    ...createFakePermission(device, 'notificationPermission'),
    configureChannels: async () => undefined,
    async showNotification(notification) {
      if (device.getState().notificationPermission !== 'granted') return;
      device.setState({ notifications: [...getOtherNotifications(notification.id), notification] });
    },
    dismissAllNotifications: async () => device.setState({ notifications: [] }),
    consumeLaunchTap() {
      const { launchTap } = device.getState();
      device.setState({ launchTap: null });
      return launchTap;
    },
    onTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification(id) {
      const notification = device.getState().notifications.find((shown) => shown.id === id);
      if (!notification) throw new Error(`No notification with id ${id} is shown`);
      device.setState({ notifications: getOtherNotifications(id) });
      tapListeners.forEach((listener) => listener(notification.data));
    },
  };
}

export interface FakePushGateway extends PushGateway {
  registeredTokens: string[];
  deliverMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    registerDevice: async (token) => void registeredTokens.push(token),
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    deliverMessage: (message) => handlers.forEach((handler) => handler(message)),
  };
}
