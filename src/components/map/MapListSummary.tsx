import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StaleDataBanner, Text } from '@/components/ui';
import type { MapItemsState } from '@/hooks/map/useMapItems';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { refetchMap } from '@/services/map.service';
import type { MapFilter } from '@/types/map.types';
import { formatDateTime } from '@/utils/format';
import { formatSpotTitle, formatTotalsDetails, formatTotalsTitle } from '@/utils/map-labels';

interface MapListSummaryProps {
  list: MapItemsState;
  filter: MapFilter;
  isSpot?: boolean;
  action?: ReactNode;
}

export function MapListSummary({ list, filter, isSpot, action }: MapListSummaryProps) {
  const { t } = useTranslation('map');
  const isLargeText = useIsLargeText();
  if (list.items.length === 0) return <View className="items-end px-4">{action}</View>;

  const details = (
    <Text variant="caption" tone="muted">
      {formatTotalsDetails(list.totals)}
    </Text>
  );
  return (
    <View className="gap-2 px-4 pb-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {isSpot ? formatSpotTitle(list.totals) : formatTotalsTitle(list.totals, filter)}
          </Text>
          {!isLargeText && details}
        </View>
        {action}
      </View>
      {isLargeText && details}
      <StaleDataBanner
        error={list.error}
        onRetry={refetchMap}
        message={t('staleMessage', { date: formatDateTime(list.updatedAt) })}
      />
    </View>
  );
}
