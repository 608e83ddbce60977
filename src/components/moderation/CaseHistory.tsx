import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components/ui';
import { CASE_ACTION_ICONS } from '@/hooks/community/useCaseAction';
import type { ModerationCase } from '@/types/api.types';
import { formatDateTime } from '@/utils/format';

/** Who did what, oldest first. */
export function CaseHistory({ actions }: { actions: ModerationCase['actions'] }) {
  const { t } = useTranslation('safety');
  return (
    <View className="gap-2 border-t border-border pt-2.5">
      {actions.map(({ action, moderator_name, created_at }, index) => (
        <View key={index} accessible className="flex-row items-center gap-2.5">
          <IconCircle icon={CASE_ACTION_ICONS[action]} tone="neutral" size={32} />
          <View className="flex-1">
            <Text variant="label">
              {t(`moderation.actions.${action}.record`, {
                name: moderator_name ?? t('moderation.formerModerator'),
              })}
            </Text>
            <Text variant="caption" tone="muted">
              {formatDateTime(created_at)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
