import { View } from 'react-native';
import type { NumberMarkerProps, PinMarkerProps } from '@/adapters';
import { NumberBadge } from '@/adapters/native/map/NumberBadge';
import { getPinZIndex } from '@/adapters/native/map/pin-images';
import { Pin } from '@/components/artwork/Pin';
import { PIN_CANVAS } from '@/components/artwork/pin-svg';
import { DomMarker } from './DomMarker';

const TARGET_SIZE = 44;

export function PinMarker({ variant, ...markerProps }: PinMarkerProps) {
  const imageStyle = {
    width: PIN_CANVAS.size,
    height: PIN_CANVAS.size,
    left: TARGET_SIZE / 2 - PIN_CANVAS.tipX,
    top: TARGET_SIZE - PIN_CANVAS.tipY,
  };
  return (
    <DomMarker
      {...markerProps}
      anchor="bottom"
      zIndex={getPinZIndex(variant)}
      testId={`marker-${variant}`}
    >
      <View style={{ width: TARGET_SIZE, height: TARGET_SIZE }}>
        <View aria-hidden pointerEvents="none" style={imageStyle}>
          <Pin variant={variant} />
        </View>
      </View>
    </DomMarker>
  );
}

export function NumberMarker({ variant, value, ...markerProps }: NumberMarkerProps) {
  return (
    <DomMarker {...markerProps} zIndex={1} testId={`marker-${variant}`}>
      <NumberBadge variant={variant} value={value} />
    </DomMarker>
  );
}
