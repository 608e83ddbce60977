import type { Need } from './api.types';
import type { BoundingBox } from './geo.types';

export type MapFilter = 'all' | Need | 'lost_pet';

/** What the Map tab loads. */
export interface MapQuery {
  bounds: BoundingBox;
  filter: MapFilter;
}
