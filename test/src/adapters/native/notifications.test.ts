import * as Notifications from 'expo-notifications';
import { createNotifications } from '@/adapters/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { subject_id: 'report-1' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } };

describe('createNotifications', () => {
  it('shows banners in the foreground', async () => {
    createNotifications();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    await expect(handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
  });

  it('gives only the emergency channel a high importance', async () => {
    await createNotifications().configureChannels({ default: 'Alerts', emergency: 'Emergencies' });
    expect(Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls)).toMatchObject({
      default: { name: 'Alerts', importance: Notifications.AndroidImportance.DEFAULT },
      emergency: { name: 'Emergencies', importance: Notifications.AndroidImportance.HIGH },
    });
  });

  it('shows a notification at once on its channel', async () => {
    const content = { title: 'Emergency', body: 'A cat needs help', data: DATA };
    await createNotifications().showNotification({ id: 'n1', channelId: 'emergency', ...content });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'n1',
      content: { ...content, sound: true },
      trigger: { channelId: 'emergency' },
    });
  });

  it('returns the launch tap once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const { consumeLaunchTap } = createNotifications();
    expect([consumeLaunchTap(), consumeLaunchTap()]).toEqual([DATA, null]);
  });

  it('reports the data of a tapped notification', () => {
    const listener = jest.fn();
    createNotifications().onTap(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
    expect(listener).toHaveBeenCalledWith(DATA);
  });
});
