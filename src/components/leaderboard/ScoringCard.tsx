import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';

const SCORING_RULES = [
  { reason: 'verifiedHelp', points: 20 },
  { reason: 'approvedHelp', points: 15 },
  { reason: 'report', points: 5 },
  { reason: 'note', points: 1 },
] as const;

export function ScoringCard() {
  const { t } = useTranslation('community');
  return (
    <View className="mt-4 gap-2 self-stretch rounded-card bg-surface p-4">
      <Text role="heading" variant="strong">
        {t('leaderboard.scoringTitle')}
      </Text>
      {SCORING_RULES.map(({ reason, points }) => (
        <View key={reason} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{t(`leaderboard.scoring.${reason}`)}</Text>
          <Text variant="label" tone="primary">
            +{points}
          </Text>
        </View>
      ))}
    </View>
  );
}
