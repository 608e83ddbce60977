import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { LabeledMarker, type LabeledMarkerProps } from './LabeledMarker';

/** Covers the frames between a render and the native view's drawing. */
export const VIEW_TRACKING_DURATION_MS = 500;

interface ViewMarkerProps extends LabeledMarkerProps {
  /** Changes whenever the children look different. Null while they are loading. */
  contentKey: string | null;
}

/**
 * A marker drawn from its children. iOS takes a snapshot of a tracked view on every frame, so
 * tracking stops once the content is drawn. On Android, stopping can leave the marker blank.
 */
export function ViewMarker({ contentKey, ...markerProps }: ViewMarkerProps) {
  const [drawnKey, setDrawnKey] = useState<string>();

  useEffect(() => {
    if (Platform.OS !== 'ios' || contentKey === null) return;
    const timer = setTimeout(() => setDrawnKey(contentKey), VIEW_TRACKING_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setDrawnKey(undefined);
    };
  }, [contentKey]);

  return <LabeledMarker {...markerProps} tracksViewChanges={drawnKey !== contentKey} />;
}
