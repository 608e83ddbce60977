import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntro } from '@/components/auth/FormIntro';
import { BottomBar, Header, ScrollScreen } from '@/components/layout';
import { Button, Card, ErrorBanner, Icon, Text, TextField } from '@/components/ui';
import { deleteAccount } from '@/services/session.service';
import { showSnackbar } from '@/stores/overlay.store';
import { playHaptic } from '@/utils/feedback';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

const DELETED_DATA = [
  { key: 'profile', icon: 'person-outline' },
  { key: 'reports', icon: 'paw-outline' },
  { key: 'notes', icon: 'chatbubble-outline' },
  { key: 'unsent', icon: 'cloud-upload-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showSnackbar(t('delete.success')),
    onError: () => playHaptic('refusal'),
  });

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <BottomBar>
          <ErrorBanner error={deletion.error} />
          <Button
            variant="danger"
            icon="trash"
            label={t('delete.submit')}
            disabled={confirmation.trim() !== CONFIRMATION_WORD}
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </BottomBar>
      }
    >
      <FormIntro
        icon="trash"
        tone="emergency"
        title={t('delete.title')}
        message={t('delete.message')}
      />
      <TextField
        label={t('delete.confirmation', { word: CONFIRMATION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <Card className="gap-3.5">
        <Text role="heading" variant="strong">
          {t('delete.dataTitle')}
        </Text>
        {DELETED_DATA.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3">
            <Icon name={icon} tone="muted" />
            <Text>{t(`delete.data.${key}`)}</Text>
          </View>
        ))}
      </Card>
    </ScrollScreen>
  );
}
