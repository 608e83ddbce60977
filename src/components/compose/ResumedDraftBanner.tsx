import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { discardDraft } from '@/services/draft.service';
import type { DraftKey } from '@/stores/draft.store';
import { requestConfirmation } from '@/stores/overlay.store';

export function ResumedDraftBanner({ draftKey }: { draftKey: DraftKey }) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const route = useRoute();

  async function restartForm(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('resume.confirmTitle'),
      message: t('resume.confirmMessage'),
      confirmLabel: t('leave.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardDraft(draftKey);
    navigation.dispatch(StackActions.replace(route.name, route.params));
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-control bg-primary-soft pr-1">
      <View className="max-w-full flex-row items-center gap-2.5 py-2 pl-3.5">
        <Icon name="bookmark" size={16} tone="primary" />
        <Text variant="caption">{t('resume.message')}</Text>
      </View>
      <Button
        variant="text"
        size="small"
        label={t('resume.restart')}
        onPress={() => void restartForm()}
      />
    </View>
  );
}
