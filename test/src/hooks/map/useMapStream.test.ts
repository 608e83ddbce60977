import { renderHook } from '@testing-library/react-native';
import {
  createMarkersQuery,
  refetchAfterPendingRequests,
  refetchMap,
} from '@/services/map.service';
import { queryClient } from '@/services/query-client';
import { queryKeys } from '@/services/query-keys';
import { createBoundingBox } from '@/utils/geo';
import { useEventStream } from '@/hooks/useEventStream';
import { CLUSTERED_REFETCH_DELAY_MS, useMapStream } from '@/hooks/map/useMapStream';

jest.mock('@/hooks/useEventStream');
jest.mock('@/services/map.service', () => ({
  ...jest.requireActual('@/services/map.service'),
  refetchAfterPendingRequests: jest.fn(),
  refetchMap: jest.fn(),
}));

const CENTER = { lat: -34.906, lng: -56.176 };
const QUERY = { bounds: createBoundingBox(CENTER, 750), filter: 'all' };

function renderStream(streamState, query = QUERY) {
  useEventStream.mockReturnValue(streamState);
  renderHook(() => useMapStream(query, jest.fn()));
  const [path, handlers] = useEventStream.mock.lastCall;
  return { path, ...handlers };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

describe('useMapStream', () => {
  it.each([
    ['down', 14_999, 0],
    ['down', 30_000, 2],
    ['live', 30_000, 0],
  ])('while the stream is %s, %d ms cause %d polls', (streamState, durationMs, expectedCount) => {
    renderStream(streamState);
    jest.advanceTimersByTime(durationMs);
    expect(refetchMap).toHaveBeenCalledTimes(expectedCount);
  });

  it('refetches on connect', () => {
    renderStream('live').onConnect();
    expect(refetchMap).toHaveBeenCalledTimes(1);
  });

  it('refetches the markers once for a burst of events while clusters are shown', () => {
    const cluster = { id: '1:1', ...CENTER, count: 200, emergency_count: 0 };
    queryClient.setQueryData(createMarkersQuery(QUERY).queryKey, { pins: [], clusters: [cluster] });
    const { onEvent } = renderStream('live');

    for (const id of ['a', 'b', 'c'])
      onEvent({ event: 'pin_removed', data: { id, kind: 'report' } });
    jest.advanceTimersByTime(CLUSTERED_REFETCH_DELAY_MS);

    expect(refetchAfterPendingRequests.mock.calls).toEqual([
      [queryKeys.mapPins({})],
      [queryKeys.mapItems({})],
    ]);
  });

  it('keeps the stream path after a short pan', () => {
    const bounds = createBoundingBox({ ...CENTER, lng: CENTER.lng + 0.002 }, 750);
    expect(renderStream('live', { ...QUERY, bounds }).path).toBe(renderStream('live').path);
  });
});
