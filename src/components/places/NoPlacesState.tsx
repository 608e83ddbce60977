import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HotlineButton } from '@/components/cards/HotlineButton';
import { Button, EmptyState } from '@/components/ui';
import { useCachedHotline } from '@/hooks/useCachedHotline';
import type { PlaceFilter } from '@/utils/places';

import { PLACE_KIND_STYLES } from './PlaceCard';

interface NoPlacesStateProps {
  filter: PlaceFilter;
  /** Absent when no other kind has places either. */
  onShowAll: (() => void) | undefined;
}

export function NoPlacesState({ filter, onShowAll }: NoPlacesStateProps) {
  const { t } = useTranslation('places');
  const hotline = useCachedHotline();
  return (
    <EmptyState
      {...PLACE_KIND_STYLES[filter === 'all' ? 'vet' : filter]}
      title={t(`empty.${filter}`)}
      message={t('empty.message')}
    >
      <View className="mt-3 gap-2.5 self-stretch">
        {onShowAll && <Button variant="tonal" label={t('empty.showAll')} onPress={onShowAll} />}
        {hotline && <HotlineButton hotline={hotline} />}
      </View>
    </EmptyState>
  );
}
