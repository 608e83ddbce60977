import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuButton } from '@/components/detail/MenuButton';
import { Avatar, Button, ButtonRow, Card, Text } from '@/components/ui';
import { useItemMutation } from '@/hooks/detail/useItemMutation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSafetyActions } from '@/hooks/useSafetyActions';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { requestConfirmation } from '@/stores/overlay.store';
import type { HelpClaim, PublicUser } from '@/types/api.types';
import { formatDateTime } from '@/utils/format';

type Decision = 'approve' | 'reject';

/** A confirmation request, as the report's owner sees it. */
export function PendingClaimCard({ claim, helper }: { claim: HelpClaim; helper: PublicUser }) {
  const { t } = useTranslation('report');
  const isLargeText = useIsLargeText();
  const createSafetyActions = useSafetyActions();
  const name = helper.first_name;
  const mutation = useItemMutation<Decision>(
    queryKeys.report(claim.report_id),
    (decision) => requestApi('post', `/claims/{id}/${decision}`, { path: { id: claim.id } }),
    (decision) =>
      decision === 'approve'
        ? t('claims.approved', { name, points: claim.points })
        : t('claims.rejected'),
  );
  const pendingDecision = mutation.isPending ? mutation.variables : undefined;

  async function rejectClaim(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('claims.rejectTitle', { name }),
      message: t('claims.rejectMessage'),
      confirmLabel: t('claims.rejectConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate('reject');
  }

  return (
    <Card className="gap-3 border-accent">
      <View className="flex-row items-start gap-3">
        {!isLargeText && <Avatar name={name} size={40} />}
        <View className="flex-1">
          <Text variant="strong">{t('claims.title', { name })}</Text>
          {claim.expires_at !== null && (
            <Text variant="caption" tone="muted">
              {t('claims.deadline', { date: formatDateTime(claim.expires_at) })}
            </Text>
          )}
        </View>
        <MenuButton
          label={t('claims.options', { name })}
          title={t('claims.sheetTitle', { name })}
          actions={createSafetyActions({ author: helper })}
        />
      </View>
      <ButtonRow>
        <Button
          size="small"
          variant="outline"
          label={t('claims.reject')}
          spokenLabel={t('claims.rejectLabel', { name })}
          isLoading={pendingDecision === 'reject'}
          disabled={pendingDecision === 'approve'}
          onPress={rejectClaim}
        />
        <Button
          size="small"
          icon="checkmark"
          label={t('claims.approve')}
          spokenLabel={t('claims.approveLabel', { name })}
          isLoading={pendingDecision === 'approve'}
          disabled={pendingDecision === 'reject'}
          onPress={() => mutation.mutate('approve')}
        />
      </ButtonRow>
    </Card>
  );
}
