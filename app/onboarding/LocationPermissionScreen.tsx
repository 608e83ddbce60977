import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button, ErrorBanner } from '@/components/ui';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { updatePreferences } from '@/stores/preferences.store';
import type { RootScreenProps } from '@/types/navigation.types';

export function LocationPermissionScreen({ navigation }: RootScreenProps<'LocationPermission'>) {
  const { t } = useTranslation('onboarding');
  const { requestPermission } = useLocationPermission();
  const request = useMutation({
    mutationFn: requestPermission,
    onSuccess: ({ status }) => {
      if (status === 'granted') updatePreferences({ onboardingStep: 'notifications' });
      else navigation.navigate('CityPicker');
    },
  });

  return (
    <OnboardingStep
      step={1}
      title={t('location.title')}
      message={t('location.message')}
      actions={
        <>
          <ErrorBanner error={request.error} />
          <Button
            icon="location"
            label={t('location.allow')}
            isLoading={request.isPending}
            onPress={request.mutate}
          />
          <Button
            variant="text"
            label={t('location.chooseCity')}
            onPress={() => navigation.navigate('CityPicker')}
          />
        </>
      }
    />
  );
}
