import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageTitle, Screen } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { LeaderboardSkeleton, Podium } from '@/components/leaderboard/Podium';
import { RankRow } from '@/components/leaderboard/RankRow';
import { ScoringCard } from '@/components/leaderboard/ScoringCard';
import { InboxButton } from '@/components/notifications/InboxButton';
import { Banner, EmptyState, SegmentedControl } from '@/components/ui';
import { useLeaderboard, type RankingPeriod } from '@/hooks/community/useLeaderboard';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createLeaderboardItems, type LeaderboardItem } from '@/utils/leaderboard';

const PERIODS: RankingPeriod[] = ['month', 'all'];

export function LeaderboardScreen() {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const [period, setPeriod] = useState<RankingPeriod>('month');
  const query = useLeaderboard(period);
  // Three columns cannot hold large text.
  const hasPodium = !useIsLargeText();
  const items = query.data && createLeaderboardItems(query.data, hasPodium);

  function renderItem(item: LeaderboardItem) {
    switch (item.type) {
      case 'podium':
        return <Podium rows={item.rows} />;
      case 'row':
        return <RankRow row={item.row} />;
      case 'outsideTop':
        return (
          <View className="border-b border-border pb-2.5">
            <RankRow row={item.row} />
          </View>
        );
      case 'unranked':
        return <Banner tone="primary" icon="sparkles" message={t('leaderboard.unranked')} />;
    }
  }

  return (
    <Screen>
      <PagedList
        list={{ items, updatedAt: query.dataUpdatedAt, query }}
        renderItem={renderItem}
        header={
          <>
            <PageTitle
              title={t('common:tabs.Leaderboard')}
              trailing={<InboxButton />}
              className="pt-2"
            />
            <SegmentedControl
              label={t('leaderboard.period')}
              options={PERIODS.map((value) => ({ value, label: t(`leaderboard.${value}`) }))}
              value={period}
              onValueChange={setPeriod}
            />
          </>
        }
        skeleton={<LeaderboardSkeleton />}
        empty={
          <>
            <EmptyState
              icon="trophy"
              title={t(`leaderboard.emptyTitle.${period}`)}
              message={t('leaderboard.emptyMessage')}
              action={{
                label: t('leaderboard.emptyAction'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
              }}
              className="pb-4"
            />
            <ScoringCard />
          </>
        }
        footer={<ScoringCard />}
      />
    </Screen>
  );
}
