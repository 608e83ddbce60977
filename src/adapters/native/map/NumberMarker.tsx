import { useColorScheme, useWindowDimensions } from 'react-native';
import type { NumberMarkerProps } from '../../map.types';
import { toLatLng } from './lat-lng';
import { NumberBadge } from './NumberBadge';
import { ViewMarker } from './ViewMarker';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NumberMarker({ coordinate, variant, value, ...labelProps }: NumberMarkerProps) {
  const colorScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  return (
    <ViewMarker
      {...labelProps}
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={1}
      contentKey={[variant, value, colorScheme, fontScale].join()}
    >
      <NumberBadge variant={variant} value={value} />
    </ViewMarker>
  );
}
