import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { CaseCard } from '@/components/moderation/CaseCard';
import { CasesSkeleton } from '@/components/moderation/CasesSkeleton';
import { EmptyState, SegmentedControl } from '@/components/ui';
import { useModerationCases, type CaseFilter } from '@/hooks/community/useModerationCases';
import { useServerTime } from '@/hooks/useServerTime';
import { formatNumber } from '@/utils/format';

export function ModerationScreen() {
  const { t } = useTranslation('safety');
  const [filter, setFilter] = useState<CaseFilter>('open');
  const list = useModerationCases(filter);
  const { openCount } = useModerationCases('open');
  const now = useServerTime();
  const openLabel = openCount
    ? t('moderation.openWithCount', { value: formatNumber(openCount) })
    : t('moderation.open');

  return (
    <Screen>
      <Header title={t('moderation.title')} />
      <PagedList
        list={list}
        // The key keeps a recycled card from inheriting another case's state.
        renderItem={(item) => <CaseCard key={item.id} moderationCase={item} now={now} />}
        header={
          <View className="pt-2">
            <SegmentedControl<CaseFilter>
              label={t('moderation.filter')}
              options={[
                { value: 'open', label: openLabel },
                { value: 'resolved', label: t('moderation.resolved') },
              ]}
              value={filter}
              onValueChange={setFilter}
            />
          </View>
        }
        skeleton={<CasesSkeleton />}
        empty={
          <EmptyState
            icon={filter === 'open' ? 'shield-checkmark' : 'archive'}
            title={t(`moderation.empty.${filter}.title`)}
            message={t(`moderation.empty.${filter}.message`)}
          />
        }
      />
    </Screen>
  );
}
