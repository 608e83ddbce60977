import { useTranslation } from 'react-i18next';

import { useAdapters, type PinVariant } from '@/adapters';
import type { DraftPin } from '@/hooks/compose/useDraftPin';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import type { Coordinate } from '@/types/geo.types';
import { formatDistance } from '@/utils/format';

import { LocationNotice } from './LocationNotice';
import { PinMap } from './PinMap';
import { PositionCard } from './PositionCard';

interface PinPickerProps {
  pin: DraftPin;
  variant: PinVariant;
  /** Where the map opens while there is no pin. It never becomes the pin. */
  fallbackCenter?: Coordinate;
  /** Keeps the map at its minimum height, for a page that has other content. */
  isCompact?: boolean;
}

function usePinStatusText({ position, fixStatus }: DraftPin): string {
  const { t } = useTranslation('compose');
  if (fixStatus === 'locating' && !position) return t('location.status.locating');
  if (!position) return t('location.status.missing');
  if (position.isManual) return t('location.status.manual');
  if (typeof position.accuracyMeters !== 'number') return t('location.status.saved');
  return t('location.status.accuracy', { distance: formatDistance(position.accuracyMeters) });
}

export function PinPicker({ pin, variant, fallbackCenter, isCompact }: PinPickerProps) {
  const { links, map } = useAdapters();
  const { permission, isGranted, requestPermission } = useLocationPermission();
  const statusText = usePinStatusText(pin);
  useAnnouncement(statusText);

  async function locateDevice(): Promise<void> {
    if (permission?.status === 'blocked') await links.openSettings();
    else if (!isGranted) await requestPermission();
    pin.locateDevice();
  }
  const sharedProps = { pin, onLocate: () => void locateDevice() };

  return (
    <>
      <LocationNotice {...sharedProps} />
      {map.isAvailable ? (
        <PinMap
          {...sharedProps}
          variant={variant}
          statusText={statusText}
          fallbackCenter={fallbackCenter}
          isCompact={isCompact}
        />
      ) : (
        <PositionCard {...sharedProps} variant={variant} statusText={statusText} />
      )}
    </>
  );
}
