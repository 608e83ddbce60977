import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SupportContact } from '@/components/account/SupportContact';
import { BottomBar, ScrollScreen } from '@/components/layout';
import { Button, ButtonRow, Card, EmptyState, ErrorBanner, ListRow } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { fetchMe } from '@/services/session.service';
import { showSnackbar } from '@/stores/overlay.store';
import type { RootScreenProps } from '@/types/navigation.types';

export function SuspendedScreen({ navigation }: RootScreenProps<'Suspended'>) {
  const { t } = useTranslation(['account', 'common']);
  const signOut = useSignOut();
  useAnnouncement(t('suspended.title'));
  // Refetches the account on launch and foreground, so that a lifted suspension closes this screen.
  useMe();
  const statusCheck = useMutation({
    mutationFn: () => fetchMe(),
    onSuccess: (user) =>
      showSnackbar(t(user.suspended ? 'suspended.unchanged' : 'suspended.lifted')),
  });

  return (
    <ScrollScreen
      footer={
        <BottomBar>
          <ErrorBanner error={statusCheck.error} />
          <ButtonRow>
            <Button variant="outline" label={t('common:actions.signOut')} onPress={signOut} />
            <Button
              label={t('suspended.checkAgain')}
              isLoading={statusCheck.isPending}
              onPress={statusCheck.mutate}
            />
          </ButtonRow>
        </BottomBar>
      }
      contentClassName="justify-center gap-3"
    >
      <EmptyState
        icon="ban"
        tone="emergency"
        title={t('suspended.title')}
        message={t('suspended.message')}
        className="py-4"
      />
      <SupportContact />
      <Card className="p-1">
        <ListRow
          hasChevron
          icon="people-outline"
          title={t('about.rules')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          icon="trash-outline"
          tone="emergency"
          title={t('delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </ScrollScreen>
  );
}
