import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/useServerTime';
import type { LostPetCard as LostPetCardData } from '@/types/api.types';
import { formatAge, formatDistance } from '@/utils/format';

import { SummaryCard } from './SummaryCard';
import { LostPetTag, StatusTag } from './tags';

interface LostPetCardProps {
  lostPet: LostPetCardData;
  distanceMeters?: number | null;
  onPress?: () => void;
}

export function formatLostPetTitle({ name, species }: { name: string; species: string }): string {
  return `${name} · ${species}`;
}

export function LostPetCard({ lostPet, distanceMeters, onPress }: LostPetCardProps) {
  const { t } = useTranslation();
  const now = useServerTime();
  const status = lostPet.status === 'closed' && lostPet.was_found ? 'found' : lostPet.status;
  const isActive = status === 'active';

  return (
    <SummaryCard
      photo={lostPet.photos[0]}
      tags={
        <>
          <LostPetTag />
          {!isActive && <StatusTag status={status} />}
        </>
      }
      tagLabels={[t('lostPet'), !isActive && t(`status.${status}`)]}
      title={formatLostPetTitle(lostPet)}
      details={[
        typeof distanceMeters === 'number' && formatDistance(distanceMeters),
        t('card.lastSeen', { age: formatAge(lostPet.observed_at, now) }),
        lostPet.sighting_count > 0 && t('card.sightings', { count: lostPet.sighting_count }),
      ]}
      onPress={onPress}
    />
  );
}
