import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Text } from '@/components/ui';
import { useItemMutation } from '@/hooks/detail/useItemMutation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { useUserId } from '@/stores/session.store';
import type { ReportCard } from '@/types/api.types';

/** Who is on the way to an open report. Anyone but its owner can join or leave. */
export function RespondersCard({ report }: { report: ReportCard }) {
  const { t } = useTranslation(['report', 'common']);
  const isLargeText = useIsLargeText();
  const userId = useUserId();
  const isOwner = report.owner.id === userId;
  const others = report.responders.filter(({ id }) => id !== userId);
  const isResponder = others.length < report.responders.length;
  const names = others.map(({ first_name }) => first_name).join(', ');

  const path = { id: report.id };
  const mutation = useItemMutation<boolean>(
    queryKeys.report(report.id),
    (isJoining) =>
      isJoining
        ? requestApi('put', '/reports/{id}/responders/me', { path })
        : requestApi('delete', '/reports/{id}/responders/me', { path }),
    (isJoining) => t(isJoining ? 'responders.joined' : 'responders.left'),
  );

  function getTitle(): string {
    if (others.length === 0) return t(isResponder ? 'responders.you' : 'responders.nobody');
    if (isResponder) return t('responders.youAndOthers', { names });
    return t('common:card.responders', { count: others.length, names });
  }

  function getHint(): string {
    if (isResponder) return t('responders.leaveHint');
    return t(others.length === 0 ? 'responders.firstHint' : 'responders.joinHint');
  }

  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && (
          <IconCircle
            icon="walk"
            size={40}
            tone={report.responders.length > 0 ? 'primary' : 'neutral'}
          />
        )}
        <View className="flex-1">
          <Text variant="strong">{getTitle()}</Text>
          {!isOwner && (
            <Text variant="caption" tone="muted">
              {getHint()}
            </Text>
          )}
        </View>
      </View>
      {!isOwner && (
        <Button
          size="small"
          variant={isResponder ? 'outline' : 'tonal'}
          label={t(isResponder ? 'responders.leave' : 'responders.join')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(!isResponder)}
        />
      )}
    </Card>
  );
}
