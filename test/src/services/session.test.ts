import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDraftStore } from '@/stores/draft.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { getPreferences, updatePreferences } from '@/stores/preferences.store';
import { getUserId, useSessionStore } from '@/stores/session.store';
import { FakeProblem } from '../../../dev/fake-api';
import {
  pickPhotos,
  restartServices,
  submitReport,
} from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { waitUntil } from '../../../dev/fake-api/wait-until';
import { requestApi } from '@/services/api';
import { addDraftPhotos } from '@/services/draft.service';
import { readOfflineEntry, writeOfflineEntry } from '@/services/offline-cache';
import { queryClient } from '@/services/query-client';
import { deleteAccount, fetchMe, signIn, signOut } from '@/services/session.service';

let api, adapters, signInAs, stop, user;

beforeEach(async () => {
  ({ api, adapters, signInAs, stop } = await startTestServices());
  user = await signInAs();
});

afterEach(() => stop());

const expireAccessTokens = () => api.state.userIdsByAccessToken.clear();
const getRefreshCount = () => api.getRequests('post', '/auth/refresh').length;

describe('token refresh', () => {
  it('shares one refresh between concurrent 401 responses', async () => {
    expireAccessTokens();

    await Promise.all([fetchMe(), fetchMe(), fetchMe()]);

    expect(getRefreshCount()).toBe(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    expireAccessTokens();
    const heldRequest = api.holdNext('get', '/me');
    const slowFetch = fetchMe();
    await heldRequest.arrived;
    await fetchMe();

    heldRequest.release();
    await slowFetch;

    expect(getRefreshCount()).toBe(1);
  });

  it('stores the rotated tokens for the next launch', async () => {
    expireAccessTokens();
    await fetchMe();

    await restartServices(adapters);
    await fetchMe();

    expect(getRefreshCount()).toBe(1);
  });

  it('ends the session when the refresh gets 401', async () => {
    expireAccessTokens();
    api.state.userIdsByRefreshToken.clear();

    await expect(fetchMe()).rejects.toMatchObject({ code: 'session_ended' });

    expect(getUserId()).toBeNull();
    expect(adapters.tokenStorage.items.size).toBe(0);
  });

  it.each([
    ['no response', 'no_response'],
    ['a lost response', 'lost_response'],
    ['429', new FakeProblem(429, 'rate_limited')],
    ['503', new FakeProblem(503, 'service_unavailable')],
  ])('keeps the session when the refresh gets %s', async (_, failure) => {
    expireAccessTokens();
    api.failNext('post', '/auth/refresh', failure);

    await expect(fetchMe()).rejects.toBeDefined();

    expect(await fetchMe()).toMatchObject({ id: user.id });
  });

  it.each([
    ['succeeds', undefined],
    ['gets 401', new FakeProblem(401, 'invalid_token')],
  ])("ignores the previous user's refresh that %s late", async (_, failure) => {
    expireAccessTokens();
    const refresh = api.holdNext('post', '/auth/refresh');
    const staleFetch = fetchMe().catch((error) => error);
    await refresh.arrived;
    api.failNext('post', '/auth/logout', 'no_response');
    await signOut();
    const nextUser = await signInAs();

    refresh.release(failure);

    expect(await staleFetch).toMatchObject({ code: 'session_ended' });
    expect(getUserId()).toBe(nextUser.id);
    expect(await fetchMe()).toMatchObject({ id: nextUser.id });
  });

  it('does not refresh for a 401 from sign-in', async () => {
    const attempt = signIn({ email: 'unknown@example.com', password: 'password' });

    await expect(attempt).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(getRefreshCount()).toBe(0);
  });
});

describe('suspension', () => {
  it('marks the user as suspended on 403 account_suspended', async () => {
    api.failNext('get', '/notifications', new FakeProblem(403, 'account_suspended'));

    await requestApi('get', '/notifications').catch(() => undefined);

    expect(useSessionStore.getState().user).toMatchObject({ id: user.id, suspended: true });
  });
});

describe('launch', () => {
  it('opens signed in without a request', async () => {
    await restartServices(adapters);

    expect(getUserId()).toBe(user.id);
    expect(api.requests).toEqual([]);
  });

  it('deletes tokens that survived a reinstall', async () => {
    await AsyncStorage.clear();

    await restartServices(adapters);

    expect(getUserId()).toBeNull();
    expect(adapters.tokenStorage.items.size).toBe(0);
  });

  it('opens signed out when a backup restored the user without tokens', async () => {
    adapters.tokenStorage.items.clear();

    await restartServices(adapters);

    expect(getUserId()).toBeNull();
  });
});

describe('signOut', () => {
  it('revokes the refresh token', async () => {
    await signOut();

    expect(api.state.userIdsByRefreshToken.size).toBe(0);
  });

  it('signs out while offline', async () => {
    api.isReachable = false;

    await signOut();

    expect(getUserId()).toBeNull();
    expect(adapters.tokenStorage.items.has('pawflare.tokens')).toBe(false);
  });

  it('revokes the refresh token at the next launch after signing out offline', async () => {
    api.failNext('post', '/auth/logout', 'no_response');
    await signOut();

    await restartServices(adapters);
    await waitUntil(() => adapters.tokenStorage.items.size === 0);

    expect(api.state.userIdsByRefreshToken.size).toBe(0);
  });

  it('clears cached server data', async () => {
    queryClient.setQueryData(['me'], user);
    await writeOfflineEntry('me', user, 1);

    await signOut();
    await signInAs(user);
    await restartServices(adapters);

    expect(queryClient.getQueryData(['me'])).toBeUndefined();
    expect(readOfflineEntry('me')).toBeUndefined();
  });

  it('rejects a response that arrives for the previous user', async () => {
    const heldRequest = api.holdNext('get', '/me');
    const staleFetch = fetchMe().catch((error) => error);
    await heldRequest.arrived;
    await signOut();

    heldRequest.release();

    expect(await staleFetch).toMatchObject({ code: 'session_ended' });
    expect(getUserId()).toBeNull();
  });

  it("does not apply one user's preferences to the next", async () => {
    updatePreferences({ alertsOn: true });

    await signOut();
    await signInAs();

    expect(getPreferences().alertsOn).toBe(false);
  });
});

describe('deleteAccount', () => {
  async function createLocalData() {
    api.failNext('post', '/media', 'no_response');
    await submitReport(adapters);
    await addDraftPhotos('lost_pet', await pickPhotos(adapters, 1));
  }

  it('leaves no stored value or photo of the user', async () => {
    await createLocalData();

    await deleteAccount();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(user.id);
    expect(adapters.photoFiles.storedFiles.size).toBe(0);
    expect(adapters.tokenStorage.items.size).toBe(0);
  });

  it('deletes local data when a retry follows a lost response', async () => {
    await createLocalData();
    api.failNext('delete', '/me', 'lost_response');
    await deleteAccount().catch(() => undefined);

    await deleteAccount().catch(() => undefined);

    expect(useOutboxStore.getState().items).toEqual([]);
    expect(adapters.photoFiles.storedFiles.size).toBe(0);
  });

  it("keeps another user's outbox and drafts", async () => {
    await createLocalData();
    await signOut();
    await signInAs();

    await deleteAccount();

    expect(useOutboxStore.getState().items).toHaveLength(1);
    expect(Object.keys(useDraftStore.getState().draftsByUserId)).toEqual([user.id]);
    expect(adapters.photoFiles.storedFiles.size).toBe(2);
  });

  it('keeps everything when the request fails', async () => {
    await createLocalData();
    api.isReachable = false;

    await expect(deleteAccount()).rejects.toMatchObject({ code: 'no_connection' });

    expect(getUserId()).toBe(user.id);
    expect(useOutboxStore.getState().items).toHaveLength(1);
  });
});
