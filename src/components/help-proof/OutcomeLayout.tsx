import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar, ScrollScreen } from '@/components/layout';
import { Button, Gradient, IconButton, IconCircle, Text } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme, type Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';

interface OutcomeLayoutProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action: ButtonProps;
  /** Goes under the message. */
  children?: ReactNode;
}

export function OutcomeLayout({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: OutcomeLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const { fill, soft } = tones[tone];
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  const footer = (
    <BottomBar className="border-t-0">
      <Button {...action} />
    </BottomBar>
  );
  return (
    <ScrollScreen isFullBleed footer={footer}>
      <Gradient
        colors={[soft, colors.background]}
        end={{ x: 0, y: 1 }}
        className="grow items-center justify-center gap-3 px-4 pb-8"
        style={{ paddingTop: insets.top + 16 }}
      >
        <View className="absolute left-4" style={{ top: insets.top + 8 }}>
          <IconButton
            variant="floating"
            icon="close"
            label={t('actions.close')}
            onPress={navigation.goBack}
          />
        </View>
        <Animated.View entering={ZoomIn.springify()}>
          <View className="mb-1 p-5">
            <View
              className="absolute inset-0 rounded-full opacity-20"
              style={{ backgroundColor: fill }}
            />
            <IconCircle isSolid icon={icon} tone={tone} size={104} />
          </View>
        </Animated.View>
        <Text role="heading" variant="title" className="max-w-full text-center">
          {title}
        </Text>
        <Text variant="large" tone="muted" className="max-w-full text-center">
          {message}
        </Text>
        {children}
      </Gradient>
    </ScrollScreen>
  );
}
