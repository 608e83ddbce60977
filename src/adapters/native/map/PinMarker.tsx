import { useState } from 'react';
import { Image, Platform } from 'react-native';
import { getPinFrame, PIN_CANVAS } from '@/components/artwork/pin-svg';
import type { PinMarkerProps, PinVariant } from '../../map.types';
import { LabeledMarker, type LabeledMarkerProps } from './LabeledMarker';
import { toCoordinate, toLatLng } from './lat-lng';
import { getPinZIndex, PIN_IMAGES } from './pin-images';
import { ViewMarker } from './ViewMarker';

export function PinMarker({ coordinate, variant, onDragEnd, ...labelProps }: PinMarkerProps) {
  const { x, y, size } = getPinFrame(variant);
  const markerProps: LabeledMarkerProps = {
    ...labelProps,
    coordinate: toLatLng(coordinate),
    anchor: { x: (PIN_CANVAS.tipX - x) / size, y: (PIN_CANVAS.tipY - y) / size },
    zIndex: getPinZIndex(variant),
    draggable: onDragEnd !== undefined,
    onDragEnd: ({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate)),
  };

  // On iOS, `image` and `icon` load through `RCTBridge`, which React Native no longer has.
  // Android clips and flickers when it rasterizes a child view.
  if (Platform.OS === 'ios') return <ImageViewMarker {...markerProps} variant={variant} />;
  return <LabeledMarker {...markerProps} image={PIN_IMAGES[variant]} />;
}

function ImageViewMarker({
  variant,
  ...markerProps
}: LabeledMarkerProps & { variant: PinVariant }) {
  const [loadedVariant, setLoadedVariant] = useState<PinVariant>();
  const { size } = getPinFrame(variant);
  return (
    <ViewMarker {...markerProps} contentKey={loadedVariant === variant ? variant : null}>
      <Image
        source={PIN_IMAGES[variant]}
        style={{ width: size, height: size }}
        onLoad={() => setLoadedVariant(variant)}
      />
    </ViewMarker>
  );
}
