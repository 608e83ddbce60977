import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Card } from '@/components/ui';
import { useOutboxItemActions } from '@/hooks/useOutboxItemActions';
import type { OutboxItem } from '@/stores/outbox.schemas';
import { useOutboxProgressStore } from '@/stores/outbox.store';
import { OutboxItemStatus } from './OutboxItemStatus';
import { getContentTitle, OutboxItemSummary } from './OutboxItemSummary';
import { UnsentEmergencyBanner } from './UnsentEmergencyBanner';

export function OutboxItemCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation('outbox');
  const progress = useOutboxProgressStore((state) => state[item.clientUuid]);
  const { sendItem, discardItem, editItem } = useOutboxItemActions(item);
  const { content } = item;
  const isRefused = item.status === 'refused';
  const mainLabel = t(isRefused ? 'actions.edit' : 'actions.sendNow');
  const title = getContentTitle(content);

  return (
    <Card className="p-0">
      <OutboxItemSummary item={item} />
      <View className="gap-3 border-t border-border p-3">
        <OutboxItemStatus item={item} progress={progress} />
        {content.kind === 'report' && content.payload.is_emergency && <UnsentEmergencyBanner />}
        <ButtonRow>
          <Button
            size="small"
            variant="tonal"
            icon={isRefused ? 'create' : 'paper-plane'}
            label={mainLabel}
            spokenLabel={`${mainLabel}: ${title}`}
            isLoading={progress !== undefined}
            onPress={isRefused ? editItem : sendItem}
          />
          <Button
            size="small"
            variant="dangerOutline"
            icon="trash-outline"
            label={t('actions.discard')}
            spokenLabel={`${t('actions.discard')}: ${title}`}
            onPress={discardItem}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}
