import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { Banner, Button } from '@/components/ui';
import type { DraftPin } from '@/hooks/compose/useDraftPin';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { formatDistance } from '@/utils/format';
import { calculateDistanceMeters } from '@/utils/geo';

/** Beyond this, a volunteer would search the wrong street. */
const MAX_PIN_ERROR_METERS = 100;

interface LocationNoticeProps {
  pin: DraftPin;
  onLocate: () => void;
}

/** Says why there is no fix, or why the fix under the pin deserves a second look. */
export function LocationNotice({ pin, onLocate }: LocationNoticeProps) {
  const { t } = useTranslation('compose');
  const { isAvailable: hasMap } = useAdapters().map;
  const currentPosition = useCurrentPosition();
  const { position, fixStatus, isFixRequested } = pin;

  if (typeof position?.accuracyMeters !== 'number') {
    if (position && !isFixRequested) return null;
    // The notice stays after a manual pin, so the map does not shift under the user's finger.
    if (fixStatus === 'locating' || (fixStatus === 'found' && position)) return null;
    const cause = fixStatus === 'found' ? 'timeout' : fixStatus;
    return <MissingFixNotice cause={cause} hasMap={hasMap} onLocate={onLocate} />;
  }

  if (position.accuracyMeters > MAX_PIN_ERROR_METERS) {
    const message = t(hasMap ? 'location.impreciseHint' : 'location.describeHint');
    return <Banner isAlert icon="alert-circle" title={t('location.imprecise')} message={message} />;
  }

  const distanceMeters = currentPosition ? calculateDistanceMeters(position, currentPosition) : 0;
  if (distanceMeters - (currentPosition?.accuracyMeters ?? 0) <= MAX_PIN_ERROR_METERS) return null;
  return (
    <Banner
      isAlert
      icon="walk"
      title={t('location.moved', { distance: formatDistance(distanceMeters) })}
      message={t('location.movedHint')}
    />
  );
}

interface MissingFixNoticeProps {
  cause: 'denied' | 'unavailable' | 'timeout';
  hasMap: boolean;
  onLocate: () => void;
}

function MissingFixNotice({ cause, hasMap, onLocate }: MissingFixNoticeProps) {
  const { t } = useTranslation(['compose', 'common']);
  const { permission } = useLocationPermission();
  const permissionLabel =
    permission?.status === 'blocked' ? t('common:actions.openSettings') : t('location.allow');

  return (
    <Banner
      isAlert
      icon="location"
      title={t(`location.missingFix.${cause}`)}
      message={t(hasMap ? 'location.placeByHand' : 'location.fixRequired')}
    >
      {cause === 'denied' && (
        <Button
          variant="outline"
          size="small"
          label={permissionLabel}
          onPress={onLocate}
          className="bg-card"
        />
      )}
    </Banner>
  );
}
