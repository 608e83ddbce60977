import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow, QueryState, SkeletonList, Tag, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCitySearch } from '@/hooks/useCitySearch';
import type { City } from '@/types/api.types';
import type { Coordinate } from '@/types/geo.types';
import { formatDistance } from '@/utils/format';
import { calculateDistanceMeters } from '@/utils/geo';

/** A nearer city is the one that the user is in, so its distance says nothing. */
const MIN_SHOWN_DISTANCE_METERS = 5000;

interface CityListProps {
  searchText: string;
  origin: Coordinate | null;
  onSelect: (city: City) => void;
}

export function CityList({ searchText, origin, onSelect }: CityListProps) {
  const { t } = useTranslation('onboarding');
  const query = useCitySearch(searchText, origin);
  const resultCount = searchText ? query.data?.items.length : undefined;
  useAnnouncement(
    resultCount === undefined ? undefined : t('city.results', { count: resultCount }),
  );

  if (!searchText && !origin) {
    return (
      <EmptyState icon="earth" title={t('city.promptTitle')} message={t('city.promptMessage')} />
    );
  }

  function renderCity(city: City) {
    const meters = origin ? calculateDistanceMeters(origin, city) : 0;
    return (
      <ListRow
        key={city.id}
        icon="location-outline"
        title={city.name}
        subtitle={meters >= MIN_SHOWN_DISTANCE_METERS ? formatDistance(meters) : undefined}
        spokenLabel={`${city.name}, ${city.country_code}`}
        trailing={<Tag label={city.country_code} />}
        onPress={() => onSelect(city)}
      />
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList leading="avatar" />}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState icon="search" title={t('city.emptyTitle')} message={t('city.emptyMessage')} />
      }
    >
      {({ items }) => (
        <>
          {!searchText && (
            <Text role="heading" variant="label" tone="muted" className="-mb-2 px-1">
              {t('city.nearby')}
            </Text>
          )}
          <Card className="p-1">{items.map(renderCity)}</Card>
        </>
      )}
    </QueryState>
  );
}
