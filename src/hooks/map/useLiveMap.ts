import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapViewport } from '@/adapters';
import type { BoundingBox } from '@/types/geo.types';
import type { MapFilter } from '@/types/map.types';
import { announceMessage } from '@/utils/feedback';
import { formatPinLabel, formatTotalsTitle } from '@/utils/map-labels';
import { useCurrentPosition } from '../useCurrentPosition';
import { useMapItems } from './useMapItems';
import { useMapMarkers } from './useMapMarkers';
import { useMapStream } from './useMapStream';

/** The markers and cards in `viewport`. `spotBounds` narrows the cards to one spot. */
export function useLiveMap(
  viewport: MapViewport | null,
  filter: MapFilter,
  spotBounds: BoundingBox | null,
) {
  const { t } = useTranslation('map');
  const isFocused = useIsFocused();
  const position = useCurrentPosition();
  const query = useMemo(() => viewport && { bounds: viewport.bounds, filter }, [viewport, filter]);
  const itemsQuery = useMemo(
    () => (spotBounds ? { bounds: spotBounds, filter } : query),
    [spotBounds, filter, query],
  );

  const markers = useMapMarkers(query);
  const list = useMapItems(itemsQuery, position ?? viewport?.center ?? null, spotBounds !== null);
  const streamState = useMapStream(isFocused ? query : null, (pin) =>
    announceMessage(t('announcement.newPin', { label: formatPinLabel(pin, position) })),
  );

  // A result is announced once per viewport or filter, and not at each later change of its totals.
  const announceResult = useEffectEvent(() => {
    if (isFocused) announceMessage(formatTotalsTitle(list.totals, filter));
  });
  useEffect(() => {
    if (list.isCurrent) announceResult();
  }, [list.isCurrent]);

  return { markers, list: { ...list, error: list.error ?? markers.error }, streamState };
}
