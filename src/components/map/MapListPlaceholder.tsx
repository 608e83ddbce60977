import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, SkeletonList } from '@/components/ui';
import type { MapItemsState } from '@/hooks/map/useMapItems';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { refetchMap } from '@/services/map.service';
import { usePreferences } from '@/stores/preferences.store';
import type { MapFilter } from '@/types/map.types';
import { formatDistance } from '@/utils/format';
import { formatTotalsTitle } from '@/utils/map-labels';

/** The bottom padding clears the tab bar's raised button. */
const MESSAGE_CLASS_NAME = 'pb-8 pt-0';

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

  if (!hasArea) {
    const reason = isGranted ? 'locating' : 'noLocation';
    return (
      <EmptyState
        icon="location"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{ label: t('chooseCity'), onPress: () => navigation.navigate('CityPicker') }}
        className={MESSAGE_CLASS_NAME}
      />
    );
  }
  if (list.error) {
    return (
      <ErrorState
        error={list.error}
        onRetry={refetchMap}
        isRetrying={list.isFetching}
        className={MESSAGE_CLASS_NAME}
      />
    );
  }
  if (!list.isCurrent) return <SkeletonList count={1} className="px-4 pb-8" />;

  const unfilteredMessage = alertsOn
    ? t('empty.alertsOn', { distance: formatDistance(alertRadiusMeters) })
    : t('empty.alertsOff');
  return (
    <EmptyState
      title={formatTotalsTitle(list.totals, filter)}
      message={filter === 'all' ? unfilteredMessage : t('empty.filtered')}
      className={MESSAGE_CLASS_NAME}
    />
  );
}
