import { useRef } from 'react';
import { Marker, type MapMarker, type MapMarkerProps } from 'react-native-maps';

export interface LabeledMarkerProps extends Omit<MapMarkerProps, 'onPress'> {
  label: string;
  onPress?: () => void;
}

/** TalkBack reads only a marker's `title`, and a title also opens a callout, which is closed again. */
export function LabeledMarker({ label, onPress, ...markerProps }: LabeledMarkerProps) {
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
