import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters';
import { requestLocationFix } from '@/services/location.service';
import { showSnackbar } from '@/stores/overlay.store';
import type { Coordinate } from '@/types/geo.types';
import { useCurrentPosition } from '../useCurrentPosition';
import { useLocationPermission } from '../useLocationPermission';

/** `locateUser` prompts for the permission if needed, and explains a failure in a snackbar. */
export function useLocateUser(onLocated: (position: Coordinate) => void) {
  const { t } = useTranslation(['map', 'common']);
  const { location, links } = useAdapters();
  const position = useCurrentPosition();
  const { requestPermission } = useLocationPermission();
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<void> {
    if (position) return onLocated(position);
    setIsLocating(true);
    await requestPermission();
    const result = await requestLocationFix(location);
    setIsLocating(false);
    if (result.status === 'found') return onLocated(result.fix);

    const settingsAction = { label: t('common:actions.openSettings'), onPress: links.openSettings };
    showSnackbar(
      t(`locate.${result.status}`),
      result.status === 'denied' ? settingsAction : undefined,
    );
  }

  return { locateUser, isLocating };
}
