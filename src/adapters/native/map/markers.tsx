import { useRef } from 'react';
import { Platform } from 'react-native';
import { Marker, Polyline, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import { useTheme } from '@/theme';
import type { NumberMarkerProps, PinMarkerProps, TrailLineProps } from '../../map.types';
import { toCoordinate, toLatLng } from './lat-lng';
import { NumberBadge } from './NumberBadge';
import { getPinZIndex, PIN_IMAGES, PIN_SIZE, PIN_TIP } from './pin-images';

const PIN_ANCHOR = { x: PIN_TIP.x / PIN_SIZE.width, y: PIN_TIP.y / PIN_SIZE.height };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google Maps on iOS measures dashes in metres, so the line is solid there. */
const TRAIL_DASH_PATTERN = Platform.select({ android: [8, 8] });

type LabeledMarkerProps = Omit<MapMarkerProps, 'onPress'> & { label: string; onPress?: () => void };

/** TalkBack reads only a marker's `title`, and a title also opens a callout, which is closed again. */
function LabeledMarker({ label, onPress, ...markerProps }: LabeledMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      {...markerProps}
      ref={markerRef}
      title={label}
      aria-label={label}
      onPress={() => {
        markerRef.current?.hideCallout();
        onPress?.();
      }}
    />
  );
}

export function PinMarker({ coordinate, variant, onDragEnd, ...labelProps }: PinMarkerProps) {
  const image = PIN_IMAGES[variant];
  return (
    <LabeledMarker
      {...labelProps}
      coordinate={toLatLng(coordinate)}
      // On iOS, `image` creates a view that the map redraws continuously. Android has no `icon`.
      {...(Platform.OS === 'ios' ? { icon: image } : { image })}
      anchor={PIN_ANCHOR}
      zIndex={getPinZIndex(variant)}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
    />
  );
}

export function NumberMarker({ coordinate, variant, value, ...labelProps }: NumberMarkerProps) {
  return (
    <LabeledMarker
      {...labelProps}
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={1}
    >
      <NumberBadge variant={variant} value={value} />
    </LabeledMarker>
  );
}

export function TrailLine({ coordinates }: TrailLineProps) {
  const { tones } = useTheme();
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={tones.lost_pet.text}
      strokeWidth={3}
      lineDashPattern={TRAIL_DASH_PATTERN}
    />
  );
}
