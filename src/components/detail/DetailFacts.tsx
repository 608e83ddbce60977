import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useServerTime } from '@/hooks/useServerTime';
import { useUserId } from '@/stores/session.store';
import type { MapItem } from '@/types/api.types';
import type { IconName } from '@/types/icon.types';
import { formatAge, formatDistance } from '@/utils/format';
import { calculateDistanceMeters } from '@/utils/geo';

/** The distance, age and author of a report or notice, and whether it was edited. */
export function DetailFacts({ item }: { item: MapItem }) {
  const { t } = useTranslation('report');
  const position = useCurrentPosition();
  const now = useServerTime();
  const name = useUserId() === item.owner.id ? t('you') : item.owner.first_name;
  const distance = position && formatDistance(calculateDistanceMeters(position, item));

  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
      {distance !== null && (
        <Fact icon="navigate-outline" text={distance} label={t('distanceLabel', { distance })} />
      )}
      <Fact icon="time-outline" text={formatAge(item.observed_at, now)} />
      <Fact icon="person-outline" text={name} label={t('authorLabel', { name })} />
      {item.edited_at !== null && <Fact icon="create-outline" text={t('edited')} />}
    </View>
  );
}

function Fact({ icon, text, label }: { icon: IconName; text: string; label?: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={15} tone="muted" />
      <Text tone="muted" aria-label={label}>
        {text}
      </Text>
    </View>
  );
}
