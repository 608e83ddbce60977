import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { useTheme } from '@/theme';
import type { TrailLineProps } from '../../map.types';
import { toLatLng } from './lat-lng';

/** Google Maps on iOS measures dashes in metres, so the line is solid there. */
const TRAIL_DASH_PATTERN = Platform.select({ android: [8, 8] });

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
