import type { FakeApi } from './fake-api';
import { createList, FakeProblem, findRecord } from './fake-state';
import { createUser } from './records';

export function addAccountRoutes(api: FakeApi): void {
  const { state } = api;

  api.handle('post', '/auth/signup', ({ body: { email, first_name, last_name } }) =>
    state.createSession(createUser({ email, first_name, last_name })),
  );
  api.handle('post', '/auth/login', ({ body }) => {
    const user = state.users.find(({ email }) => email === body.email);
    if (!user) throw new FakeProblem(401, 'invalid_credentials');
    return state.createSession(user);
  });
  api.handle('post', '/auth/refresh', ({ body }) => {
    const userId = state.userIdsByRefreshToken.get(body.refresh_token);
    const user = findRecord(state.users, userId, new FakeProblem(401, 'invalid_token'));
    return state.createSession(user);
  });
  api.handle('post', '/auth/logout', ({ body }) => {
    state.userIdsByRefreshToken.delete(body.refresh_token);
  });

  api.handle('get', '/me', ({ getUser }) => getUser());
  api.handle('patch', '/me', ({ getUser, body }) => Object.assign(getUser(), body));
  api.handle('delete', '/me', ({ getUser }) => {
    state.users = state.users.filter((user) => user !== getUser());
  });

  api.handle('put', '/devices/{id}', ({ params: { id = '' }, body }) => {
    state.devicesById.set(id, body);
    return { id, alerts_on: body.alerts_on };
  });
  api.handle('get', '/hotlines', () => state.hotline);
  api.handle('get', '/places', () => createList([]));

  api.handleStream('/notifications/stream');
  api.handle('get', '/notifications', () => ({
    ...createList(state.notifications),
    unread_count: state.notifications.filter(({ read_at }) => !read_at).length,
  }));
  api.handle('post', '/notifications/read', ({ body }) => {
    for (const notification of state.notifications) {
      if (body?.ids?.includes(notification.id) ?? true) {
        notification.read_at = new Date().toISOString();
      }
    }
  });
}
