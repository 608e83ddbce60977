import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ErrorState, Skeleton, SkeletonList } from '@/components/ui';
import type { MapItemsState } from '@/hooks/map/useMapItems';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { refetchMap } from '@/services/map.service';
import { usePreferences } from '@/stores/preferences.store';
import type { MapFilter } from '@/types/map.types';
import { formatDistance } from '@/utils/format';
import { formatTotalsTitle } from '@/utils/map-labels';

function MapListSkeleton() {
  return (
    <View className="gap-2 px-4 pb-4 pt-1">
      <Skeleton className="h-5 w-3/5" />
      <Skeleton className="mb-1 h-3 w-2/5" />
      <SkeletonList count={1} />
    </View>
  );
}

interface MapListPlaceholderProps {
  list: MapItemsState;
  filter: MapFilter;
  hasArea: boolean;
}

/** What a list without cards shows. */
export function MapListPlaceholder({ list, filter, hasArea }: MapListPlaceholderProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { isGranted } = useLocationPermission();
  const { alertsOn, alertRadiusMeters } = usePreferences();
  // The bottom padding clears the tab bar's raised button.
  const messageClassName = useIsLargeText() ? 'px-4 pb-8 pt-1' : 'px-9 pb-8 pt-1';

  if (!hasArea) {
    const reason = isGranted ? 'locating' : 'noLocation';
    return (
      <EmptyState
        icon="location"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{ label: t('chooseCity'), onPress: () => navigation.navigate('CityPicker') }}
        className={messageClassName}
      />
    );
  }
  if (list.error) {
    return (
      <ErrorState
        error={list.error}
        onRetry={refetchMap}
        isRetrying={list.isFetching}
        className={messageClassName}
      />
    );
  }
  if (!list.isCurrent) return <MapListSkeleton />;

  const unfilteredMessage = alertsOn
    ? t('empty.alertsOn', { distance: formatDistance(alertRadiusMeters) })
    : t('empty.alertsOff');
  return (
    <EmptyState
      title={formatTotalsTitle(list.totals, filter)}
      message={filter === 'all' ? unfilteredMessage : t('empty.filtered')}
      className={messageClassName}
    />
  );
}
