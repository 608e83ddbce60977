import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { Coordinate } from '@/types/geo.types';
import { normalizeCoordinate } from '@/utils/geo';
import { useMap } from './map-context';

interface DomMarkerProps {
  coordinate: Coordinate;
  anchor?: 'center' | 'bottom';
  zIndex: number;
  /** A marker without a label is decoration. */
  label?: string;
  testId?: string;
  onPress?: () => void;
  onDragEnd?: (coordinate: Coordinate) => void;
  children: ReactNode;
}

export function DomMarker(props: DomMarkerProps) {
  const { coordinate, anchor = 'center', zIndex, label, testId, onPress, onDragEnd } = props;
  const map = useMap();
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.pointerEvents = 'none';
    return new Marker({ element, anchor }).setLngLat(coordinate);
  });
  const isDraggable = onDragEnd !== undefined;
  const reportDragEnd = useEffectEvent(() => onDragEnd?.(normalizeCoordinate(marker.getLngLat())));

  useEffect(() => {
    // MapLibre labels the element as a button; the portal's content carries the real role.
    const element = marker.addTo(map).getElement();
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    const subscription = marker.on('dragend', () => reportDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([coordinate.lng, coordinate.lat]).setDraggable(isDraggable);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, coordinate.lat, coordinate.lng, isDraggable, zIndex]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      tabIndex={onPress ? 0 : undefined}
      aria-label={label}
      aria-hidden={label === undefined}
      data-testid={testId}
      onClick={onPress}
      style={{ pointerEvents: onPress || isDraggable ? 'auto' : 'none', cursor: 'pointer' }}
    >
      {props.children}
    </div>,
    marker.getElement(),
  );
}
