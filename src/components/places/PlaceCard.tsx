import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, IconCircle, Text } from '@/components/ui';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import type { Place } from '@/types/api.types';
import { mergeClassNames } from '@/utils/class-names';
import { formatDistance } from '@/utils/format';
import { formatOpeningHours } from '@/utils/opening-hours';

export const PLACE_KIND_STYLES = {
  vet: { icon: 'medkit', tone: 'primary' },
  shelter: { icon: 'home', tone: 'adoption' },
} as const;

export function PlaceCard({ place }: { place: Place }) {
  const { t } = useTranslation(['places', 'common']);
  const isLargeText = useIsLargeText();
  const callPhone = useCallPhone();
  const openDirections = useOpenDirections();
  const { name, kind, address, phone, opening_hours: openingHours } = place;
  // One width with and without a phone keeps Directions aligned from card to card.
  const callClassName = isLargeText ? 'grow' : 'min-w-[42%]';

  return (
    <Card className="gap-3">
      <View accessible className={mergeClassNames('gap-x-3', !isLargeText && 'flex-row')}>
        {!isLargeText && <IconCircle {...PLACE_KIND_STYLES[kind]} />}
        <View className={isLargeText ? undefined : 'flex-1'}>
          <View
            className={mergeClassNames(
              !isLargeText && 'flex-row items-baseline justify-between gap-2',
            )}
          >
            <Text variant="subheading">{name}</Text>
            <Text variant="strong" tone="primary" className="shrink-0">
              {formatDistance(place.distance_meters)}
            </Text>
          </View>
          <Text variant="caption" tone="muted">
            {[t(`kind.${kind}`), address].filter(Boolean).join(' · ')}
          </Text>
          {openingHours !== null && (
            <View className="mt-1 flex-row gap-1.5">
              <View className="pt-0.5">
                <Icon name="time-outline" size={14} tone="muted" />
              </View>
              <Text variant="caption" tone="muted">
                {formatOpeningHours(openingHours).join('\n')}
              </Text>
            </View>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        {phone === null ? (
          <View className={mergeClassNames('max-w-full justify-center', callClassName)}>
            <Text variant="caption" tone="muted" className="text-center">
              {t('noPhone')}
            </Text>
          </View>
        ) : (
          <Button
            size="small"
            className={callClassName}
            variant="tonal"
            icon="call"
            label={t('common:actions.call')}
            spokenLabel={t('call', { name })}
            onPress={() => callPhone(phone)}
          />
        )}
        <Button
          size="small"
          className="grow"
          variant="outline"
          icon="navigate"
          label={t('common:actions.directions')}
          spokenLabel={t('directions', { name })}
          onPress={() => openDirections(place)}
        />
      </View>
    </Card>
  );
}
