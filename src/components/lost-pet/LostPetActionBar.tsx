import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { ActionBarButton } from '@/components/detail/ActionBarButton';
import { BottomBar } from '@/components/layout';
import { ButtonRow } from '@/components/ui';
import type { NoticeClosing } from '@/hooks/detail/useNoticeClosing';
import { showSnackbar } from '@/stores/overlay.store';
import type { LostPetCard } from '@/types/api.types';
import { createMapUrl } from '@/utils/directions';
import { getErrorMessage } from '@/utils/error-message';
import { formatDate } from '@/utils/format';

interface LostPetActionBarProps {
  lostPet: LostPetCard;
  /** Undefined while only the notice's card is known. */
  contactNote: string | undefined;
  isOwner: boolean;
  closing: NoticeClosing;
}

export function LostPetActionBar({
  lostPet,
  contactNote,
  isOwner,
  closing,
}: LostPetActionBarProps) {
  const { t } = useTranslation(['lostPet', 'common']);
  const navigation = useNavigation();
  const { links } = useAdapters();

  function shareNotice(): void {
    const { name, species, description, observed_at } = lostPet;
    const lines = [
      t('share.summary', { name, species, description }),
      t('share.location', { date: formatDate(observed_at), url: createMapUrl(lostPet) }),
      contactNote && t('share.contact', { contact: contactNote }),
      t('share.source'),
    ];
    links
      .shareText(lines.filter(Boolean).join('\n'))
      .catch((error: unknown) => showSnackbar(getErrorMessage(error)));
  }

  return (
    <BottomBar>
      <ButtonRow>
        <ActionBarButton
          variant="outline"
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={shareNotice}
        />
        {isOwner ? (
          <ActionBarButton
            icon="checkmark-circle"
            label={t('close.action')}
            isLoading={closing.isPending}
            onPress={closing.openDialog}
          />
        ) : (
          <ActionBarButton
            icon="eye"
            label={t('iSawIt')}
            onPress={() => navigation.navigate('NewSighting', { lostPetId: lostPet.id })}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
}
