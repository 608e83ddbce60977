import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useLocateUser } from '@/hooks/map/useLocateUser';
import type { Coordinate } from '@/types/geo.types';

export function LocateButton({ onLocated }: { onLocated: (position: Coordinate) => void }) {
  const { t } = useTranslation('map');
  const { locateUser, isLocating } = useLocateUser(onLocated);
  return (
    <IconButton
      variant="floating"
      icon="locate"
      label={t(isLocating ? 'locating.title' : 'locate.label')}
      disabled={isLocating}
      onPress={locateUser}
    />
  );
}
