import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { ModerationCase } from '@/types/api.types';
import { formatFlagReason } from '@/utils/flags';

const COLLAPSED_COMMENT_COUNT = 3;

/** The flaggers' reasons and comments. */
export function CaseFlags({ flags }: { flags: ModerationCase['flags'] }) {
  const { t } = useTranslation('safety');
  const [isExpanded, setIsExpanded] = useState(false);
  const reasons = [...new Set(flags.map((flag) => flag.reason))].map(formatFlagReason).join(', ');
  const comments = flags.flatMap((flag) => flag.comment ?? []);
  const visibleComments = isExpanded ? comments : comments.slice(0, COLLAPSED_COMMENT_COUNT);
  const hiddenCount = comments.length - visibleComments.length;

  return (
    <View className="gap-2">
      <Text variant="caption" tone="muted">
        {t('moderation.flaggedBy', { reasons, count: flags.length })}
      </Text>
      {visibleComments.map((comment, index) => (
        <View key={index} className="border-l-2 border-border pl-2.5">
          <Text variant="caption">{comment}</Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          size="small"
          variant="text"
          label={t('moderation.moreComments', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
