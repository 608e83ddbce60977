import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { Card, IconCircle, ListRow, QueryState, SkeletonList } from '@/components/ui';
import { useAbout } from '@/hooks/useAbout';
import { showSnackbar } from '@/stores/overlay.store';

/** The operator's support address, which opens the mail app. Empty when the operator has none. */
export function SupportContact() {
  const { t } = useTranslation('account');
  const { links } = useAdapters();
  const query = useAbout();

  function composeMail(email: string): void {
    links
      .openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
      .catch(() => showSnackbar(t('support.noMailApp', { email })));
  }

  return (
    <QueryState query={query} skeleton={<SkeletonList count={1} leading="avatar" />}>
      {({ support_email: email }) =>
        email !== null && (
          <Card className="p-1">
            <ListRow
              hasChevron
              leading={<IconCircle icon="mail" size={40} />}
              title={t('support.title')}
              subtitle={email}
              spokenLabel={`${t('support.title')}, ${email}`}
              onPress={() => composeMail(email)}
              className="px-2.5"
            />
          </Card>
        )
      }
    </QueryState>
  );
}
