import type { LostPet, Pin, Report } from '@/types/api.types';
import type { FakeApi } from './fake-api';
import { createList } from './fake-state';

export function toPin(item: Report | LostPet): Pin {
  const { id, kind, lat, lng } = item;
  if (item.kind === 'lost_pet') {
    return {
      id,
      kind,
      lat,
      lng,
      need: null,
      is_emergency: false,
      status: 'active',
      expires_at: null,
    };
  }
  const { need, is_emergency, expires_at } = item;
  const status = item.status === 'helped' ? 'helped' : 'open';
  return { id, kind, lat, lng, need, is_emergency, status, expires_at };
}

/** These routes return every stored record: they apply no bbox, filter or visibility rule. */
export function addMapRoutes(api: FakeApi): void {
  const { state } = api;

  api.handle('get', '/cities', () => createList([]));
  api.handle('get', '/reports', () => ({ pins: state.reports.map(toPin), clusters: [] }));
  api.handle('get', '/lostpets', () => ({ pins: state.lostPets.map(toPin), clusters: [] }));
  api.handle('get', '/map/items', () => {
    const openReports = state.reports.filter(({ status }) => status === 'open');
    return {
      ...createList([...state.reports, ...state.lostPets]),
      totals: {
        open_count: openReports.length,
        emergency_count: openReports.filter(({ is_emergency }) => is_emergency).length,
        helped_count: state.reports.length - openReports.length,
        lost_pet_count: state.lostPets.length,
      },
    };
  });
}
