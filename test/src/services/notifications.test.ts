import { getNotificationRoute } from '@/utils/notification-data';
import { createNotification } from '../../../dev/fake-api';
import { restartServices, submitReport } from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { waitUntil } from '../../../dev/fake-api/wait-until';
import { runBackgroundSync } from '@/services/background-sync';
import { showMessageOnce, toPushMessage } from '@/services/notification.service';
import { signOut } from '@/services/session.service';
import { createStreamPushGateway } from '@/services/stream-push';

const STREAM_PATH = '/notifications/stream';

let api, adapters, stop;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  await services.signInAs();
});

afterEach(() => stop());

const getShownNotifications = () => adapters.device.getState().notifications;
const getTimeAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

describe('showMessageOnce', () => {
  it.each([
    ['emergency_nearby', 'emergency'],
    ['report_nearby', 'default'],
  ])('shows %s on the %s channel', async (type, channelId) => {
    await showMessageOnce(toPushMessage(createNotification({ type })));

    expect(getShownNotifications()).toMatchObject([{ channelId }]);
  });

  it('shows a message that arrives twice at once only once', async () => {
    const showNotification = jest.spyOn(adapters.notifications, 'showNotification');
    const message = toPushMessage(createNotification());

    await Promise.all([showMessageOnce(message), showMessageOnce(message)]);

    expect(showNotification).toHaveBeenCalledTimes(1);
  });
});

describe('the stream push gateway', () => {
  let messages, unsubscribe;

  async function receiveMessages() {
    messages = [];
    unsubscribe = createStreamPushGateway().onReceive((message) => messages.push(message));
    await waitUntil(() => api.getRequests('get', '/notifications').length > 0);
  }

  afterEach(() => unsubscribe());

  it('delivers a stream event', async () => {
    const notification = createNotification();
    await receiveMessages();

    api.emitEvent(STREAM_PATH, { event: 'notification', data: notification });
    await waitUntil(() => messages.length > 0);

    expect(messages).toEqual([toPushMessage(notification)]);
  });

  it('delivers on connecting what arrived in the last 10 minutes', async () => {
    api.state.notifications = [
      createNotification({ title: 'Recent', created_at: getTimeAgo(9) }),
      createNotification({ title: 'Old', created_at: getTimeAgo(11) }),
    ];

    await receiveMessages();
    await waitUntil(() => messages.length > 0);

    expect(messages).toMatchObject([{ title: 'Recent' }]);
  });
});

describe('runBackgroundSync', () => {
  it('sends a queued report in a new process', async () => {
    api.failNext('post', '/media', 'no_response');
    await submitReport(adapters);

    await runBackgroundSync({ ...adapters });

    expect(api.state.reports).toHaveLength(1);
  });

  it('shows unread notifications, and none that is read, finished or a day old', async () => {
    api.state.notifications = [
      createNotification({ title: 'Unread', created_at: getTimeAgo(60) }),
      createNotification({ read_at: getTimeAgo(1) }),
      createNotification({ is_stale: true }),
      createNotification({ created_at: getTimeAgo(25 * 60) }),
    ];

    await runBackgroundSync(adapters);

    expect(getShownNotifications()).toMatchObject([{ title: 'Unread' }]);
  });

  it('does not show a notification again in a later process', async () => {
    api.state.notifications = [createNotification()];
    await runBackgroundSync(adapters);
    await adapters.notifications.dismissAllNotifications();
    await restartServices(adapters);

    await runBackgroundSync(adapters);

    expect(getShownNotifications()).toEqual([]);
  });

  it('makes no request while signed out', async () => {
    await signOut();
    api.requests.length = 0;

    await runBackgroundSync(adapters);

    expect(api.requests).toEqual([]);
  });
});

describe('getNotificationRoute', () => {
  it.each([
    ['note_added', 'report', { name: 'ReportDetail', params: { reportId: 'a' } }],
    ['sighting_added', 'lost_pet', { name: 'LostPetDetail', params: { lostPetId: 'a' } }],
    ['flag_created', 'flag', { name: 'Moderation' }],
    ['content_hidden', 'report', { name: 'Inbox' }],
    ['future_type', 'future_subject', { name: 'Inbox' }],
  ])('routes %s about a %s', (type, subject_type, expectedRoute) => {
    expect(getNotificationRoute({ id: '1', type, subject_type, subject_id: 'a' })).toEqual(
      expectedRoute,
    );
  });
});
