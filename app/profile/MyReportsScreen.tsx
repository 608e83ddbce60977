import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LostPetCard, ReportCard } from '@/components/cards';
import { Header, Screen } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { OutboxItemCard } from '@/components/outbox/OutboxItemCard';
import { EmptyState, SegmentedControl, Text } from '@/components/ui';
import { useMyItems } from '@/hooks/useMyItems';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import type { MapItem, MapItemKind } from '@/types/api.types';
import type { RootScreenProps } from '@/types/navigation.types';

const ITEM_KINDS = ['report', 'lost_pet'] as const;

export function MyReportsScreen({ navigation }: RootScreenProps<'MyReports'>) {
  const { t } = useTranslation('outbox');
  const [kind, setKind] = useState<MapItemKind>('report');
  const list = useMyItems(kind);
  const outboxItems = useOutboxItems();
  const isReportList = kind === 'report';

  function renderItem(item: MapItem) {
    return item.kind === 'report' ? (
      <ReportCard
        showsOpenStatus
        report={item}
        onPress={() => navigation.navigate('ReportDetail', { reportId: item.id })}
      />
    ) : (
      <LostPetCard
        lostPet={item}
        onPress={() => navigation.navigate('LostPetDetail', { lostPetId: item.id })}
      />
    );
  }

  const header = (
    <View className="gap-3 pt-2">
      {outboxItems.length > 0 && (
        <>
          <Text role="heading" variant="subheading">
            {t('unsentHeading')}
          </Text>
          {outboxItems.map((item) => (
            <OutboxItemCard key={item.clientUuid} item={item} />
          ))}
          <Text role="heading" variant="subheading" className="mt-2">
            {t('sentHeading')}
          </Text>
        </>
      )}
      <SegmentedControl
        label={t('kindLabel')}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`lists.${value}.tab`) }))}
        value={kind}
        onValueChange={setKind}
      />
    </View>
  );

  return (
    <Screen>
      <Header title={t('title')} />
      <PagedList
        list={list}
        header={header}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={isReportList ? 'megaphone' : 'paw'}
            tone={isReportList ? 'primary' : 'lost_pet'}
            title={t(`lists.${kind}.emptyTitle`)}
            message={t(`lists.${kind}.emptyMessage`)}
            action={{
              label: t(`lists.${kind}.create`),
              onPress: () => navigation.navigate(isReportList ? 'NewReport' : 'NewLostPet'),
            }}
          />
        }
      />
    </Screen>
  );
}
