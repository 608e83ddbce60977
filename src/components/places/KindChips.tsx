import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { PLACE_KINDS, type PlaceFilter } from '@/utils/places';

interface KindChipsProps {
  filter: PlaceFilter;
  onFilterChange: (filter: PlaceFilter) => void;
}

export function KindChips({ filter, onFilterChange }: KindChipsProps) {
  const { t } = useTranslation('places');
  return (
    <View role="radiogroup" aria-label={t('filter.label')} className="flex-row flex-wrap gap-2">
      {(['all', ...PLACE_KINDS] as const).map((option) => (
        <Chip
          key={option}
          label={t(`filter.${option}`)}
          isSelected={option === filter}
          onPress={() => onFilterChange(option)}
        />
      ))}
    </View>
  );
}
