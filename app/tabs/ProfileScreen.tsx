import { useTranslation } from 'react-i18next';

import { PageTitle, ScrollScreen } from '@/components/layout';
import { InboxButton } from '@/components/notifications/InboxButton';
import { AccountRows } from '@/components/profile/AccountRows';
import { ActivityRows } from '@/components/profile/ActivityRows';
import { BadgeGrid, BadgeGridSkeleton } from '@/components/profile/BadgeGrid';
import { PreferenceRows } from '@/components/profile/PreferenceRows';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { StaleDataBanner } from '@/components/ui';
import { useLeaderboard } from '@/hooks/community/useLeaderboard';
import { useMe } from '@/hooks/useMe';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { queryKeys } from '@/services/query-keys';
import { useSessionStore } from '@/stores/session.store';
import { formatDateTime } from '@/utils/format';

/** The rows depend on the session alone, so that they work without a connection. */
export function ProfileScreen() {
  const { t } = useTranslation(['community', 'common']);
  const user = useSessionStore((state) => state.user);
  const { data: account, updatedAt, error, isPending, refetch } = useMe();
  const leaderboard = useLeaderboard('month');
  useRefetchOnFocus(queryKeys.me);
  if (!user) return null;

  return (
    <ScrollScreen contentClassName="gap-3 pb-8">
      <PageTitle title={t('common:tabs.Profile')} trailing={<InboxButton />} />
      <StaleDataBanner
        error={error}
        onRetry={() => void Promise.all([refetch(), leaderboard.refetch()])}
        message={
          account
            ? t('profile.figuresDate', { date: formatDateTime(updatedAt) })
            : t('profile.figuresUnavailable')
        }
      />
      <ProfileCard identity={user} totals={account} leaderboard={leaderboard.data} />
      {isPending && <BadgeGridSkeleton />}
      {account && <BadgeGrid badges={account.badge_progress} />}
      <ActivityRows isModerator={user.role === 'moderator'} />
      <PreferenceRows />
      <AccountRows email={user.email} />
    </ScrollScreen>
  );
}
