import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Adapters } from '@/adapters';
import { queryClient } from '@/services/query-client';
import type { MapStreamEvent } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import { createBoundingBox } from '@/utils/geo';
import { MapScreen } from '../../app/tabs/MapScreen';
import type { FakeApi } from '../fake-api/fake-api';
import { renderScreen } from './render';

const STREAM_PATH = '/reports/stream';

export function renderMapScreen(adapters: Adapters) {
  return renderScreen(MapScreen, { adapters, name: 'Tabs' });
}

/** Waits until the stream is connected and the refetch that follows has ended. */
export async function waitUntilLive(): Promise<void> {
  await screen.findByText('Live');
  await waitFor(() => {
    const queries = queryClient.getQueryCache().findAll({ queryKey: ['map'], type: 'active' });
    const isSettled = queries.every(({ state }) => state.fetchStatus === 'idle');
    if (!isSettled) throw new Error('A map query is still fetching');
  });
}

export async function emitMapEvent(api: FakeApi, event: MapStreamEvent): Promise<void> {
  await act(async () => api.emitEvent(STREAM_PATH, event));
}

export function panMap(center: Coordinate, zoom = 15): void {
  const viewport = { center, zoom, bounds: createBoundingBox(center, 750) };
  fireEvent(screen.getByLabelText('Map of animals that need help'), 'viewportChange', viewport);
}

export function queryMarkers() {
  return screen.queryAllByTestId(/^marker-/);
}
