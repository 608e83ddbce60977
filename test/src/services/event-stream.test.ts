import { focusManager } from '@tanstack/react-query';
import { FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { waitUntil } from '../../../dev/fake-api/wait-until';
import { STREAM_IDLE_TIMEOUT_MS } from '@/services/event-stream';
import { openForegroundStream } from '@/services/foreground-stream';

const PATH = '/reports/stream';

let api, adapters, stop, closeStream, listeners;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  await services.signInAs();
  listeners = { onEvent: jest.fn(), onConnect: jest.fn(), onDisconnect: jest.fn() };
});

afterEach(async () => {
  closeStream();
  await stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const waitForCalls = (listener, callCount) =>
  waitUntil(() => listener.mock.calls.length >= callCount);

function openStream() {
  closeStream = openForegroundStream(PATH, listeners);
}

async function connectStream() {
  openStream();
  await waitForCalls(listeners.onConnect, 1);
  return api.getOpenStreams(PATH)[0];
}

/** Runs the reconnect timer and returns its delay. */
function runReconnectTimer() {
  const startedAt = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startedAt;
}

it('delivers each event with its name and parsed data', async () => {
  await connectStream();

  api.emitEvent(PATH, { event: 'pin_removed', data: { id: 'a' } });
  await waitForCalls(listeners.onEvent, 1);

  expect(listeners.onEvent).toHaveBeenCalledWith({ event: 'pin_removed', data: { id: 'a' } });
});

it('decodes a character whose bytes arrive in two chunks', async () => {
  const response = await connectStream();
  const bytes = Buffer.from('event: first\ndata: {}\n\nevent: second\ndata: "🐈"\n\n');

  response.write(bytes.subarray(0, -5));
  await waitForCalls(listeners.onEvent, 1);
  response.write(bytes.subarray(-5));
  await waitForCalls(listeners.onEvent, 2);

  expect(listeners.onEvent).toHaveBeenLastCalledWith({ event: 'second', data: '🐈' });
});

it('stays connected after an event with malformed data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const response = await connectStream();

  response.write('event: broken\ndata: {\n\nevent: resync\ndata: {}\n\n');
  await waitForCalls(listeners.onEvent, 1);

  expect(listeners.onDisconnect).not.toHaveBeenCalled();
});

it('refreshes an expired access token before connecting', async () => {
  api.state.userIdsByAccessToken.clear();

  await connectStream();

  expect(api.getRequests('post', '/auth/refresh')).toHaveLength(1);
});

it('reconnects after the server ends the stream', async () => {
  (await connectStream()).end();
  await waitForCalls(listeners.onDisconnect, 1);

  runReconnectTimer();
  await waitForCalls(listeners.onConnect, 2);

  expect(api.getOpenStreams(PATH)).toHaveLength(1);
});

it('doubles the reconnect delay up to 30 s', async () => {
  api.isReachable = false;
  const delaysMs = [];

  openStream();
  for (let failureCount = 1; failureCount <= 7; failureCount++) {
    await waitForCalls(listeners.onDisconnect, failureCount);
    delaysMs.push(runReconnectTimer());
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('waits for Retry-After before reconnecting', async () => {
  api.failNext('get', PATH, new FakeProblem(429, 'rate_limited', 45));

  openStream();
  await waitForCalls(listeners.onDisconnect, 1);

  expect(runReconnectTimer()).toBe(45_000);
});

it('drops a connection that is silent for the idle timeout', async () => {
  await connectStream();

  jest.advanceTimersByTime(STREAM_IDLE_TIMEOUT_MS);
  await waitUntil(() => api.getOpenStreams(PATH).length === 0);

  expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
});

it('restarts the idle timeout when bytes arrive', async () => {
  await connectStream();

  for (let eventCount = 1; eventCount <= 3; eventCount++) {
    jest.advanceTimersByTime(STREAM_IDLE_TIMEOUT_MS - 1);
    api.emitEvent(PATH, { event: 'resync', data: {} });
    await waitForCalls(listeners.onEvent, eventCount);
  }

  expect(listeners.onDisconnect).not.toHaveBeenCalled();
});

it('disconnects in the background and reconnects on foreground', async () => {
  await connectStream();

  focusManager.setFocused(false);
  await waitUntil(() => api.getOpenStreams(PATH).length === 0);
  focusManager.setFocused(true);
  await waitForCalls(listeners.onConnect, 2);

  expect(api.getRequests('get', PATH)).toHaveLength(2);
});

it('reconnects without the backoff when the network returns', async () => {
  adapters.device.setState({ isOnline: false });
  api.isReachable = false;
  openStream();
  await waitForCalls(listeners.onDisconnect, 1);

  api.isReachable = true;
  adapters.device.setState({ isOnline: true });
  await waitForCalls(listeners.onConnect, 1);

  expect(api.getOpenStreams(PATH)).toHaveLength(1);
});

it('leaves no connection or timer after it is closed', async () => {
  await connectStream();

  closeStream();
  await waitUntil(() => api.getOpenStreams(PATH).length === 0);

  expect(jest.getTimerCount()).toBe(0);
});
