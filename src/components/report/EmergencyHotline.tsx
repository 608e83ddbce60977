import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HotlineButton } from '@/components/cards/HotlineButton';
import { Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useCachedHotline } from '@/hooks/useCachedHotline';
import type { Hotline } from '@/types/api.types';

interface EmergencyHotlineProps {
  /** The hotline at the report's position. Undefined while only its card is known. */
  hotline: Hotline | undefined;
  /** True when the report cannot be loaded: the hotline at the user's position is then offered. */
  hasLoadFailed: boolean;
}

export function EmergencyHotline({ hotline, hasLoadFailed }: EmergencyHotlineProps) {
  const { t } = useTranslation();
  const cachedHotline = useCachedHotline();
  const offeredHotline = hotline ?? (hasLoadFailed ? cachedHotline : undefined);

  return (
    <View className="gap-2">
      {offeredHotline && <HotlineButton hotline={offeredHotline} />}
      {!offeredHotline && !hasLoadFailed && (
        <SkeletonGroup>
          <Skeleton className="h-[52px] rounded-control" />
        </SkeletonGroup>
      )}
      <Text variant="caption" tone="muted" className="text-center">
        {t('disclaimer')}
      </Text>
    </View>
  );
}
