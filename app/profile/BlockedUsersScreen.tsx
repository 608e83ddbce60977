import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { BlockedUserRow } from '@/components/moderation/BlockedUserRow';
import { EmptyState, Text } from '@/components/ui';
import { useBlockedUsers } from '@/hooks/community/useBlockedUsers';

export function BlockedUsersScreen() {
  const { t } = useTranslation(['safety', 'account']);
  const navigation = useNavigation();
  const list = useBlockedUsers();

  return (
    <Screen>
      <Header title={t('blocks.title')} />
      <PagedList
        list={list}
        // The key keeps a recycled row from inheriting another user's pending request.
        renderItem={(block) => <BlockedUserRow key={block.id} block={block} />}
        header={
          Boolean(list.items?.length) && (
            <Text tone="muted" className="pt-2">
              {t('blocks.message')}
            </Text>
          )
        }
        skeletonLeading="avatar"
        empty={
          <EmptyState
            icon="people"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
            action={{
              label: t('account:about.rules'),
              onPress: () => navigation.navigate('CommunityRules'),
            }}
          />
        }
      />
    </Screen>
  );
}
