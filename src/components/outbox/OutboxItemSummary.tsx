import { useTranslation } from 'react-i18next';
import {
  EmergencyTag,
  formatLostPetTitle,
  LostPetTag,
  NeedTag,
  SummaryCard,
} from '@/components/cards';
import { Tag } from '@/components/ui';
import { useServerTime } from '@/hooks/useServerTime';
import { getPhotoUri } from '@/services/photo.service';
import type { OutboxContent, OutboxItem } from '@/stores/outbox.schemas';
import { formatAge } from '@/utils/format';

export function getContentTitle({ kind, payload }: OutboxContent): string {
  if (kind === 'lost_pet') return formatLostPetTitle(payload);
  return kind === 'report' ? payload.description : payload.note;
}

function ContentTags({ content }: { content: OutboxContent }) {
  const { t } = useTranslation('outbox');
  if (content.kind === 'lost_pet') return <LostPetTag />;
  if (content.kind === 'sighting') return <Tag tone="lost_pet" icon="eye" label={t('sighting')} />;
  return (
    <>
      {content.payload.is_emergency && <EmergencyTag />}
      <NeedTag need={content.payload.need} />
    </>
  );
}

export function OutboxItemSummary({ item }: { item: OutboxItem }) {
  const { t } = useTranslation('outbox');
  const now = useServerTime();
  const [photo] = item.photos;

  return (
    <SummaryCard
      photo={photo && { uri: getPhotoUri(photo.name) }}
      tags={<ContentTags content={item.content} />}
      tagLabels={[]}
      title={getContentTitle(item.content)}
      details={[
        formatAge(item.createdAt, now),
        photo && t('photoCount', { count: item.photos.length }),
      ]}
      isNested
    />
  );
}
