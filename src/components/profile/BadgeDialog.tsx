import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgeMedallion } from '@/components/artwork/BadgeMedallion';
import { Button, Dialog, ProgressBar, Text } from '@/components/ui';
import type { BadgeProgress } from '@/types/api.types';
import { formatDate } from '@/utils/format';

export function BadgeDialog({ badge, onDismiss }: { badge: BadgeProgress; onDismiss: () => void }) {
  const { t } = useTranslation(['community', 'common']);
  const { code, count, required_count: required, earned_at: earnedAt } = badge;
  const name = t(`badges.${code}.name`);

  return (
    <Dialog
      position="bottom"
      title={name}
      message={t(`badges.${code}.explanation`)}
      onDismiss={onDismiss}
    >
      <View className="flex-row items-center gap-3 rounded-card bg-surface p-3.5">
        <BadgeMedallion code={code} size={52} isEarned={earnedAt !== null} />
        <View className="flex-1 gap-2">
          <Text variant="strong">
            {earnedAt
              ? t('badges.earnedOn', { date: formatDate(earnedAt) })
              : t('badges.progress', { current: count, required })}
          </Text>
          <ProgressBar label={name} value={count} max={required} />
        </View>
      </View>
      <Button variant="outline" label={t('common:actions.close')} onPress={onDismiss} />
    </Dialog>
  );
}
