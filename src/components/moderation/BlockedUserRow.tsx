import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Text } from '@/components/ui';
import { useUnblockUser } from '@/hooks/community/useUnblockUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Block } from '@/types/api.types';
import { mergeClassNames } from '@/utils/class-names';
import { formatDate } from '@/utils/format';

export function BlockedUserRow({ block }: { block: Block }) {
  const { t } = useTranslation('safety');
  const isLargeText = useIsLargeText();
  const { confirmUnblock, isUnblocking } = useUnblockUser(block);
  const name = block.first_name;

  return (
    <Card
      className={mergeClassNames('gap-3 p-3', !isLargeText && 'flex-row flex-wrap items-center')}
    >
      {!isLargeText && <Avatar name={name} size={40} />}
      <View accessible className={isLargeText ? undefined : 'grow basis-24'}>
        <Text variant="strong" className="max-w-full self-start">
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {t('blocks.since', { date: formatDate(block.created_at) })}
        </Text>
      </View>
      <Button
        size="small"
        variant="tonal"
        className={isLargeText ? undefined : 'ml-auto'}
        label={t('blocks.unblock')}
        spokenLabel={t('blocks.unblockUser', { name })}
        isLoading={isUnblocking}
        onPress={confirmUnblock}
      />
    </Card>
  );
}
