import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedList } from '@/components/detail/FeedList';
import { DetailHeading } from '@/components/detail/DetailHeading';
import { Text } from '@/components/ui';
import { useSightings } from '@/hooks/detail/useFeed';
import { useServerTime } from '@/hooks/useServerTime';
import type { LostPetCard } from '@/types/api.types';
import { numberSightings } from '@/utils/sightings';

import { SightingRow } from './SightingRow';
import { SightingTrail } from './SightingTrail';

/** The owner gets every sighting; any other user gets only their own. */
export function SightingSection({ lostPet, isOwner }: { lostPet: LostPetCard; isOwner: boolean }) {
  const { t } = useTranslation(['lostPet', 'common']);
  const feed = useSightings(lostPet.id);
  const now = useServerTime();
  const count = feed.items && !feed.hasNextPage ? feed.items.length : lostPet.sighting_count;
  const sightings = feed.items && numberSightings(feed.items, count);

  function getTitle(): string {
    if (!isOwner) return t('sightings.own', { count });
    return count === 0 ? t('sightings.title') : t('common:card.sightings', { count });
  }

  return (
    <>
      <SightingTrail lostPet={lostPet} sightings={sightings ?? []} />
      {(isOwner || count > 0) && (
        <View className="gap-3">
          <DetailHeading title={getTitle()}>
            <Text variant="caption" tone="muted">
              {isOwner
                ? t('sightings.private')
                : t('sightings.shared', { name: lostPet.owner.first_name })}
            </Text>
          </DetailHeading>
          <FeedList
            feed={{ ...feed, items: sightings }}
            emptyMessage={
              lostPet.status === 'active'
                ? t('sightings.empty', { name: lostPet.name })
                : t('sightings.emptyFinished')
            }
            moreLabel={t('sightings.more')}
            renderItem={(sighting) => (
              <SightingRow key={sighting.id} sighting={sighting} now={now} />
            )}
          />
        </View>
      )}
    </>
  );
}
