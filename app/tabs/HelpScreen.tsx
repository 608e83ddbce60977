import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle, Screen } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { InboxButton } from '@/components/notifications/InboxButton';
import { KindChips } from '@/components/places/KindChips';
import { MissingLocationBanner, MissingLocationState } from '@/components/places/MissingLocation';
import { NoPlacesState } from '@/components/places/NoPlacesState';
import { PlaceCard } from '@/components/places/PlaceCard';
import { PlacesFooter } from '@/components/places/PlacesFooter';
import { PlacesSkeleton } from '@/components/places/PlacesSkeleton';
import { useNearbyPlaces } from '@/hooks/community/useNearbyPlaces';
import { formatDistance } from '@/utils/format';
import { PLACE_RADIUS_METERS, type PlaceFilter } from '@/utils/places';

export function HelpScreen() {
  const { t } = useTranslation('places');
  const [filter, setFilter] = useState<PlaceFilter>('all');
  const { list, hasPlaces, isLocationMissing, needsLocation } = useNearbyPlaces(filter);
  const showAllKinds = hasPlaces && filter !== 'all' ? () => setFilter('all') : undefined;

  return (
    <Screen>
      <PagedList
        list={list}
        renderItem={(place) => <PlaceCard place={place} />}
        header={
          <>
            <PageTitle
              title={t('title')}
              subtitle={t('subtitle', { distance: formatDistance(PLACE_RADIUS_METERS) })}
              trailing={<InboxButton />}
              className="pt-2"
            />
            <KindChips filter={filter} onFilterChange={setFilter} />
            {isLocationMissing && !needsLocation && <MissingLocationBanner />}
          </>
        }
        skeleton={<PlacesSkeleton />}
        empty={
          needsLocation ? (
            <MissingLocationState />
          ) : (
            <NoPlacesState filter={filter} onShowAll={showAllKinds} />
          )
        }
        footer={<PlacesFooter />}
      />
    </Screen>
  );
}
