import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AlertIllustration } from '@/components/onboarding/AlertIllustration';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Banner, Button, ErrorBanner } from '@/components/ui';
import { enableAlerts } from '@/services/alerts.service';
import { showSnackbar } from '@/stores/overlay.store';
import { updatePreferences, usePreferences } from '@/stores/preferences.store';
import { formatDistance } from '@/utils/format';

function finishOnboarding(): void {
  updatePreferences({ onboardingStep: 'done' });
}

export function NotificationPermissionScreen() {
  const { t } = useTranslation('onboarding');
  const { alertRadiusMeters } = usePreferences();
  const request = useMutation({
    mutationFn: enableAlerts,
    onSuccess: (isGranted) => {
      if (!isGranted) showSnackbar(t('notifications.denied'));
      finishOnboarding();
    },
  });

  return (
    <OnboardingStep
      step={2}
      title={t('notifications.title')}
      message={t('notifications.message', { distance: formatDistance(alertRadiusMeters) })}
      overlay={<AlertIllustration />}
      actions={
        <>
          <ErrorBanner error={request.error} />
          <Button
            icon="notifications"
            label={t('notifications.allow')}
            isLoading={request.isPending}
            onPress={request.mutate}
          />
          <Button variant="text" label={t('notifications.skip')} onPress={finishOnboarding} />
        </>
      }
    >
      <Banner tone="primary" icon="lock-closed" message={t('notifications.privacy')} />
    </OnboardingStep>
  );
}
