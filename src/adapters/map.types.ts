import type { ComponentType, ReactNode, Ref } from 'react';
import type { BoundingBox, Coordinate } from '@/types/geo.types';

/** Each variant has an image in assets/pins. */
export type PinVariant = 'emergency' | 'health' | 'food_water' | 'adoption' | 'lost_pet' | 'helped';

/** Points along each edge that other views cover. The camera centres on the remaining area. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  center: Coordinate;
  /** Google Maps zoom level: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  /** The area inside the padding. */
  bounds: BoundingBox;
}

export interface MapViewHandle {
  /** Animates the camera. An omitted `zoom` keeps the current level. */
  moveCamera(center: Coordinate, zoom?: number): void;
}

/** The view fills its parent. Its children are the adapter's markers and lines. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  label: string;
  initialCamera: MapCamera;
  padding?: MapPadding;
  /** False disables panning and zooming, for a map inside a scroll view. Defaults to true. */
  isInteractive?: boolean;
  /** Draws the user dot. Requires the location permission. */
  showsUserLocation?: boolean;
  /** Called once after the first layout, then whenever the camera stops moving. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (coordinate: Coordinate) => void;
  children?: ReactNode;
}

export interface PinMarkerProps {
  coordinate: Coordinate;
  variant: PinVariant;
  label: string;
  onPress?: () => void;
  /** Makes the pin draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface NumberMarkerProps {
  coordinate: Coordinate;
  /** A cluster shows a count; `trail` shows a position in a sequence. */
  variant: 'cluster' | 'emergency_cluster' | 'trail';
  value: number;
  label: string;
  onPress?: () => void;
}

export interface TrailLineProps {
  coordinates: Coordinate[];
}

export interface MapAdapter {
  /** False in a build without a Google Maps key, where mounting `MapView` crashes. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  PinMarker: ComponentType<PinMarkerProps>;
  NumberMarker: ComponentType<NumberMarkerProps>;
  TrailLine: ComponentType<TrailLineProps>;
}
