import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { shadows } from '@/theme';

/** An example notification. It is omitted at large text, where it would cover the drawing. */
export function AlertIllustration() {
  const { t } = useTranslation('onboarding');
  if (useIsLargeText()) return null;

  return (
    <Card className="flex-row items-center gap-3 p-2.5" style={{ boxShadow: shadows.floating }}>
      <IconCircle isSolid icon="notifications" tone="emergency" size={36} />
      <View className="flex-1">
        <Text variant="label">{t('notifications.exampleTitle')}</Text>
        <Text variant="caption" tone="muted">
          {t('notifications.exampleBody')}
        </Text>
      </View>
    </Card>
  );
}
