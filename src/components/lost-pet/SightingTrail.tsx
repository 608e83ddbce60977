import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { DetailMap } from '@/components/detail/DetailMap';
import type { LostPetCard } from '@/types/api.types';
import type { NumberedSighting } from '@/utils/sightings';

interface SightingTrailProps {
  lostPet: LostPetCard;
  /** Newest first. */
  sightings: NumberedSighting[];
}

/** The last-seen point, and a line from it through the sightings in order. */
export function SightingTrail({ lostPet, sightings }: SightingTrailProps) {
  const { t } = useTranslation('lostPet');
  const { map } = useAdapters();
  const oldestFirst = [...sightings].reverse();
  // While earlier sightings are not loaded, a line from the last-seen point would skip them.
  const trail = oldestFirst[0]?.number === 1 ? [lostPet, ...oldestFirst] : oldestFirst;

  return (
    <DetailMap label={t('mapLabel', { name: lostPet.name })} coordinates={[lostPet, ...sightings]}>
      {trail.length > 1 && <map.TrailLine coordinates={trail} />}
      <map.PinMarker coordinate={lostPet} variant="lost_pet" label={t('lastSeenHere')} />
      {oldestFirst.map((sighting) => (
        <map.NumberMarker
          key={sighting.id}
          coordinate={sighting}
          variant="trail"
          value={sighting.number}
          label={t('sightings.label', { number: sighting.number })}
        />
      ))}
    </DetailMap>
  );
}
