import type { MapAdapter } from '@/adapters';
import { device } from '../preview-device';
import { MapView } from './MapView';
import { NumberMarker, PinMarker } from './markers';
import { TrailLine } from './TrailLine';

export const previewMap: MapAdapter = {
  isAvailable: device.getState().isMapAvailable,
  MapView,
  PinMarker,
  NumberMarker,
  TrailLine,
};
