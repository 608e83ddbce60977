import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Gradient, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { gradients } from '@/theme';
import type { Leaderboard, User } from '@/types/api.types';
import { mergeClassNames } from '@/utils/class-names';
import { formatNumber } from '@/utils/format';

const PLACEHOLDER = '–';

interface ProfileCardProps {
  identity: Pick<User, 'first_name' | 'last_name' | 'email'>;
  /** Undefined until the account has loaded. */
  totals: Pick<User, 'points' | 'help_count' | 'report_count'> | undefined;
  /** This month's ranking. The e-mail address is shown until it has loaded. */
  leaderboard: Leaderboard | undefined;
}

export function ProfileCard({ identity, totals, leaderboard }: ProfileCardProps) {
  const { t } = useTranslation('community');
  const isLargeText = useIsLargeText();

  function getSubtitle(): string {
    if (!leaderboard) return identity.email;
    if (!leaderboard.me) return t('profile.unranked');
    return t('profile.rank', { rank: formatNumber(leaderboard.me.rank) });
  }

  return (
    <Gradient colors={gradients.brand} className="gap-4 rounded-3xl p-4">
      <View className={mergeClassNames('items-start gap-3', !isLargeText && 'flex-row')}>
        <Avatar name={identity.first_name} size={56} tone="primary" />
        <View className="min-h-14 max-w-full shrink justify-center">
          <Text variant="heading" tone="white">
            {identity.first_name} {identity.last_name}
          </Text>
          <Text variant="caption" tone="white">
            {getSubtitle()}
          </Text>
        </View>
      </View>
      <View className={mergeClassNames('gap-2.5', !isLargeText && 'flex-row')}>
        <TotalTile kind="points" count={totals?.points} />
        <TotalTile kind="helps" count={totals?.help_count} />
        <TotalTile kind="reports" count={totals?.report_count} />
      </View>
    </Gradient>
  );
}

function TotalTile({ kind, count }: { kind: 'points' | 'helps' | 'reports'; count?: number }) {
  const { t } = useTranslation('community');
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      className={mergeClassNames(
        'items-center rounded-control bg-black/15 px-1 py-2',
        !isLargeText && 'flex-1',
      )}
    >
      <Text variant="heading" tone="white">
        {count === undefined ? PLACEHOLDER : formatNumber(count)}
      </Text>
      <Text variant="caption" tone="white">
        {t(`profile.${kind}`, { count: count ?? 0 })}
      </Text>
    </View>
  );
}
