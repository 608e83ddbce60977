import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/layout';
import { Button, ButtonRow } from '@/components/ui';
import { useItemMutation } from '@/hooks/detail/useItemMutation';
import { requestApi } from '@/services/api';
import { queryKeys } from '@/services/query-keys';
import { requestConfirmation } from '@/stores/overlay.store';
import type { ReportCard } from '@/types/api.types';

type Transition = 'withdraw' | 'reopen';

/** Withdraw and Edit for an open report; "Still needs help" for a helped one. */
export function OwnerActionBar({ report: { id, status } }: { report: ReportCard }) {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation();
  const mutation = useItemMutation<Transition>(
    queryKeys.report(id),
    (transition) => requestApi('post', `/reports/{id}/${transition}`, { path: { id } }),
    (transition) => t(`${transition}.done`),
  );

  async function confirmTransition(transition: Transition): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${transition}.title`),
      message: t(`${transition}.message`),
      confirmLabel: t(`${transition}.confirm`),
      icon: transition === 'withdraw' ? 'arrow-undo' : 'refresh',
      isDestructive: transition === 'withdraw',
    });
    if (isConfirmed) mutation.mutate(transition);
  }

  return (
    <BottomBar>
      {status === 'open' ? (
        <ButtonRow>
          <Button
            variant="dangerOutline"
            label={t('withdraw.action')}
            isLoading={mutation.isPending}
            onPress={() => confirmTransition('withdraw')}
          />
          <Button
            icon="create"
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('EditReport', { reportId: id })}
          />
        </ButtonRow>
      ) : (
        <Button
          variant="outline"
          icon="refresh"
          label={t('reopen.action')}
          isLoading={mutation.isPending}
          onPress={() => confirmTransition('reopen')}
        />
      )}
    </BottomBar>
  );
}
