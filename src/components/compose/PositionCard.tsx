import { useTranslation } from 'react-i18next';

import type { PinVariant } from '@/adapters';
import { Pin } from '@/components/artwork/Pin';
import { Button, Card, IconCircle, Text } from '@/components/ui';
import type { DraftPin } from '@/hooks/compose/useDraftPin';

interface PositionCardProps {
  pin: DraftPin;
  variant: PinVariant;
  statusText: string;
  onLocate: () => void;
}

/** Replaces the map in a build that has none. */
export function PositionCard({ pin, variant, statusText, onLocate }: PositionCardProps) {
  const { t } = useTranslation('compose');
  return (
    <Card className="items-center gap-1 py-6">
      {pin.position ? <Pin variant={variant} /> : <IconCircle icon="locate" size={64} />}
      <Text variant="heading" className="mt-1 max-w-full text-center">
        {statusText}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {t('location.withoutMap')}
      </Text>
      <Button
        variant="tonal"
        size="small"
        icon="locate"
        label={t('location.locate')}
        isLoading={pin.fixStatus === 'locating'}
        onPress={onLocate}
        className="mt-3 px-5"
      />
    </Card>
  );
}
