import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NEED_ICONS } from '@/components/cards';
import { Chip } from '@/components/ui';
import { NEED_TYPES } from '@/stores/stored.schemas';
import type { MapFilter } from '@/types/map.types';

interface FilterChipsProps {
  filter: MapFilter;
  onFilterChange: (filter: MapFilter) => void;
}

export function FilterChips({ filter, onFilterChange }: FilterChipsProps) {
  const { t } = useTranslation(['map', 'common']);
  const getSelectionProps = (value: MapFilter) => ({
    isSelected: filter === value,
    onPress: () => onFilterChange(value),
  });

  return (
    <View role="radiogroup" aria-label={t('filter.label')} className="flex-row gap-2">
      <Chip label={t('filter.all')} {...getSelectionProps('all')} />
      {NEED_TYPES.map((need) => (
        <Chip
          key={need}
          label={t(`common:need.${need}`)}
          icon={NEED_ICONS[need]}
          iconTone={need}
          {...getSelectionProps(need)}
        />
      ))}
      <Chip
        label={t('filter.lostPets')}
        icon="paw"
        iconTone="lost_pet"
        {...getSelectionProps('lost_pet')}
      />
    </View>
  );
}
