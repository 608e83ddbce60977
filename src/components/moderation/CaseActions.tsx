import { useTranslation } from 'react-i18next';

import { Banner, Button, ButtonRow } from '@/components/ui';
import { useCaseAction } from '@/hooks/community/useCaseAction';
import { useUserId } from '@/stores/session.store';
import type { ModerationCase } from '@/types/api.types';
import { listCaseActions } from '@/utils/moderation';

const BUTTON_VARIANTS = {
  hide: 'primary',
  dismiss: 'outline',
  suspend: 'dangerOutline',
  restore: 'tonal',
  unsuspend: 'tonal',
} as const;

export function CaseActions({ moderationCase }: { moderationCase: ModerationCase }) {
  const { t } = useTranslation('safety');
  const isOwnCase = useUserId() === moderationCase.author.id;
  const { confirmAction, pendingAction } = useCaseAction(moderationCase);
  const actions = listCaseActions(moderationCase);

  if (actions.length === 0) return null;
  if (isOwnCase)
    return <Banner tone="neutral" icon="lock-closed" message={t('moderation.ownCase')} />;
  return (
    <ButtonRow className="gap-2">
      {actions.map((action) => (
        <Button
          key={action}
          size="small"
          variant={BUTTON_VARIANTS[action]}
          label={t(`moderation.actions.${action}.label`)}
          isLoading={pendingAction === action}
          disabled={pendingAction !== undefined && pendingAction !== action}
          onPress={() => confirmAction(action)}
        />
      ))}
    </ButtonRow>
  );
}
