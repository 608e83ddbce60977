import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { blockUser, refreshAfterBlock } from '@/services/safety.service';
import { requestConfirmation, showSnackbar, type SheetAction } from '@/stores/overlay.store';
import { useUserId } from '@/stores/session.store';
import type { FlagTargetType, PublicUser } from '@/types/api.types';
import { getErrorMessage } from '@/utils/error-message';

export interface SafetyTarget {
  author: PublicUser;
  /** Omit it where only the user can be flagged, as on a claim or a leaderboard row. */
  content?: { type: Exclude<FlagTargetType, 'user'>; id: string };
  /** Runs after the block is stored and before the queries are refreshed. */
  onBlocked?: () => void;
}

/** Returns a function that creates the flag and block entries of an action sheet; none for oneself. */
export function useSafetyActions(): (target: SafetyTarget) => SheetAction[] {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const userId = useUserId();

  async function blockAuthor({ author, onBlocked }: SafetyTarget): Promise<void> {
    const name = author.first_name;
    const isConfirmed = await requestConfirmation({
      title: t('safety.blockTitle', { name }),
      message: t('safety.blockMessage', { name }),
      confirmLabel: t('safety.blockConfirm'),
      icon: 'ban',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await blockUser(author.id);
    } catch (error) {
      showSnackbar(getErrorMessage(error));
      return;
    }
    showSnackbar(t('safety.blocked', { name }));
    onBlocked?.();
    await refreshAfterBlock();
  }

  function createFlagAction(label: string, targetType: FlagTargetType, targetId: string) {
    const onPress = () => navigation.navigate('ReportAbuse', { targetType, targetId });
    const icon = targetType === 'user' ? 'person-remove-outline' : 'flag-outline';
    return { label, icon, onPress } satisfies SheetAction;
  }

  return (target) => {
    const { author, content } = target;
    if (author.id === userId) return [];
    return [
      ...(content ? [createFlagAction(t('safety.reportAbuse'), content.type, content.id)] : []),
      createFlagAction(t('safety.reportUser'), 'user', author.id),
      {
        label: t('safety.blockUser'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => void blockAuthor(target),
      },
    ];
  };
}
