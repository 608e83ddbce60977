import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/useSignOut';

export function AccountRows({ email }: { email: string }) {
  const { t } = useTranslation(['community', 'account', 'common']);
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <>
      <Card className="p-1">
        <ListRow
          hasChevron
          icon="person-outline"
          title={t('editName.title')}
          onPress={() => navigation.navigate('EditName')}
        />
        <ListRow
          hasChevron
          icon="lock-closed-outline"
          title={t('account:password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          hasChevron
          icon="information-circle-outline"
          title={t('account:about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card className="p-1">
        <ListRow
          icon="log-out-outline"
          title={t('common:actions.signOut')}
          subtitle={email}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          tone="emergency"
          title={t('account:delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
