import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { subscribeToOutcomes } from '@/services/outbox.service';
import { isAwaitedByForm } from '@/services/submit.service';
import { showSnackbar } from '@/stores/overlay.store';
import { playHaptic } from '@/utils/feedback';

/** Tells the user when a queued item is sent or refused, on whichever screen is open. */
export function useOutboxSnackbars(): void {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();

  useEffect(
    () =>
      subscribeToOutcomes((item, { status }) => {
        if (status === 'queued' || isAwaitedByForm(item)) return;
        const isRefused = status === 'refused';
        const action = {
          label: t('result.review'),
          onPress: () => navigation.navigate('MyReports'),
        };
        playHaptic(isRefused ? 'refusal' : 'success');
        showSnackbar(t(`result.${status}.${item.content.kind}`), isRefused ? action : undefined);
      }),
    [navigation, t],
  );
}
