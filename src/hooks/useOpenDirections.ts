import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAdapters } from '@/adapters';
import { showSnackbar } from '@/stores/overlay.store';
import type { Coordinate } from '@/types/geo.types';
import { createDirectionsUrl } from '@/utils/directions';

/** Returns a function that opens a route in the system's maps app. */
export function useOpenDirections(): (destination: Coordinate) => void {
  const { t } = useTranslation('report');
  const { links } = useAdapters();
  return (destination) => {
    links
      .openUrl(createDirectionsUrl(destination, Platform.OS))
      .catch(() => showSnackbar(t('directionsUnavailable')));
  };
}
