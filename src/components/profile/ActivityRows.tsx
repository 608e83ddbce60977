import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Tag } from '@/components/ui';
import { useModerationCases } from '@/hooks/community/useModerationCases';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { queryKeys } from '@/services/query-keys';
import { formatNumber } from '@/utils/format';

export function ActivityRows({ isModerator }: { isModerator: boolean }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Card className="p-1">
      <MyReportsRow />
      <ListRow
        hasChevron
        icon="paw-outline"
        title={t('profile.postLostPet')}
        onPress={() => navigation.navigate('NewLostPet')}
      />
      {isModerator && <ModerationRow />}
    </Card>
  );
}

function MyReportsRow() {
  const { t } = useTranslation(['community', 'outbox']);
  const navigation = useNavigation();
  const outboxItems = useOutboxItems();
  // A refused item needs the user's attention, so it takes precedence over pending ones.
  const status = outboxItems.some((item) => item.status === 'refused') ? 'refused' : 'pending';
  const count = outboxItems.filter((item) => item.status === status).length;
  const title = t('outbox:title');
  const tagLabel = t(`profile.${status}`, { count });

  return (
    <ListRow
      icon="file-tray-outline"
      title={title}
      spokenLabel={count > 0 ? `${title}, ${tagLabel}` : title}
      trailing={
        count > 0 && <Tag label={tagLabel} tone={status === 'refused' ? 'emergency' : 'warning'} />
      }
      hasChevron={count === 0}
      onPress={() => navigation.navigate('MyReports')}
    />
  );
}

function ModerationRow() {
  const { t } = useTranslation(['community', 'safety']);
  const navigation = useNavigation();
  const { openCount: count = 0 } = useModerationCases('open');
  useRefetchOnFocus(queryKeys.flags);
  const title = t('safety:moderation.title');

  return (
    <ListRow
      hasChevron
      icon="shield-checkmark-outline"
      title={title}
      spokenLabel={count > 0 ? `${title}, ${t('profile.openCases', { count })}` : title}
      trailing={count > 0 && <Tag label={formatNumber(count)} tone="emergency" />}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
