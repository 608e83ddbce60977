import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import type { Cluster, Pin } from '@/types/api.types';
import { isDeepEqual } from '@/utils/deep-equal';
import { formatClusterLabel, formatPinLabel } from '@/utils/map-labels';
import { getPinVariant } from '@/utils/map-pins';

interface MarkerProps<TMarker> {
  marker: TMarker;
  label: string;
  onPress: (marker: TMarker) => void;
}

// Markers are compared by content: every response brings new objects for unchanged pins.
const ItemPin = memo(function ItemPin({ marker, label, onPress }: MarkerProps<Pin>) {
  const { PinMarker } = useAdapters().map;
  return (
    <PinMarker
      coordinate={marker}
      variant={getPinVariant(marker)}
      label={label}
      onPress={() => onPress(marker)}
    />
  );
}, isDeepEqual);

const ItemCluster = memo(function ItemCluster({ marker, label, onPress }: MarkerProps<Cluster>) {
  const { NumberMarker } = useAdapters().map;
  return (
    <NumberMarker
      coordinate={marker}
      variant={marker.emergency_count > 0 ? 'emergency_cluster' : 'cluster'}
      value={marker.count}
      label={label}
      onPress={() => onPress(marker)}
    />
  );
}, isDeepEqual);

/** A function of constant identity that calls the latest `handler`. */
function useStableHandler<TMarker>(handler: (marker: TMarker) => void) {
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((marker: TMarker) => handlerRef.current(marker), []);
}

interface MapMarkersProps {
  pins: Pin[];
  clusters: Cluster[];
  onPinPress: (pin: Pin) => void;
  onClusterPress: (cluster: Cluster) => void;
}

export function MapMarkers({ pins, clusters, onPinPress, onClusterPress }: MapMarkersProps) {
  // Subscribes the labels to a change of language.
  useTranslation();
  const position = useCurrentPosition();
  const handlePinPress = useStableHandler(onPinPress);
  const handleClusterPress = useStableHandler(onClusterPress);

  return (
    <>
      {clusters.map((cluster) => (
        <ItemCluster
          key={cluster.id}
          marker={cluster}
          label={formatClusterLabel(cluster)}
          onPress={handleClusterPress}
        />
      ))}
      {pins.map((pin) => (
        <ItemPin
          key={pin.id}
          marker={pin}
          label={formatPinLabel(pin, position)}
          onPress={handlePinPress}
        />
      ))}
    </>
  );
}
