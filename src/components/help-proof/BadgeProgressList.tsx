import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgeMedallion } from '@/components/artwork/BadgeMedallion';
import { Card, ProgressBar, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useMe } from '@/hooks/useMe';
import { mergeClassNames } from '@/utils/class-names';

/** The badges that a help counts towards. */
export function BadgeProgressList({ isEmergency }: { isEmergency: boolean }) {
  const { t } = useTranslation('community');
  const isLargeText = useIsLargeText();
  const { data: user } = useMe();

  return user?.badge_progress.map(({ code, count, required_count: required, earned_at }) => {
    if (code === 'first_report' || (code === 'five_emergencies' && !isEmergency)) return null;
    const name = t(`badges.${code}.name`);
    return (
      <Card
        key={code}
        className={mergeClassNames('gap-3 self-stretch', !isLargeText && 'flex-row items-center')}
      >
        <BadgeMedallion code={code} size={48} />
        <View className={mergeClassNames('gap-2', !isLargeText && 'flex-1')}>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong">{name}</Text>
            <Text variant="caption" tone="muted">
              {earned_at ? t('badges.earned') : t('badges.progress', { current: count, required })}
            </Text>
          </View>
          <ProgressBar label={name} value={count} max={required} />
        </View>
      </Card>
    );
  });
}
