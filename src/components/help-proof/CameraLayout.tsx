import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayLabel } from '@/components/detail/OverlayLabel';
import { Icon, IconButton, SheetHandle, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii } from '@/theme';

/** Fits the close button above the sheet, which scrolls when it needs more room. */
const MIN_VIEWFINDER_HEIGHT = 60;
/** The viewfinder's least share of the window while the user aims, whatever the text size. */
const MIN_AIMING_HEIGHT_RATIO = 0.5;

interface CameraLayoutProps {
  /** Null shows a placeholder. */
  camera: ReactNode;
  /** A change scrolls the sheet back to its top. */
  step: string;
  isAiming: boolean;
  children: ReactNode;
}

/** The viewfinder above a sheet that is as tall as its content. */
export function CameraLayout({ camera, step, isAiming, children }: CameraLayoutProps) {
  const { t } = useTranslation(['helpProof', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const minHeight = isAiming
    ? height * MIN_AIMING_HEIGHT_RATIO
    : insets.top + MIN_VIEWFINDER_HEIGHT + radii.sheet;

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      <View className="flex-1" style={{ minHeight }}>
        {camera}
        <View
          className="flex-row items-center justify-between gap-2 px-4"
          style={{ paddingTop: insets.top + 8 }}
        >
          <IconButton
            variant="overlay"
            icon="close"
            label={t('common:actions.close')}
            onPress={navigation.goBack}
          />
          {!isLargeText && <OverlayLabel icon="lock-closed" text={t('privacy')} />}
        </View>
        {!camera && (
          <View className="flex-1 items-center justify-center overflow-hidden pb-7 opacity-40">
            {!isLargeText && <Icon name="camera-outline" size={64} tone="white" />}
          </View>
        )}
      </View>
      <View
        className="shrink overflow-hidden rounded-t-sheet bg-background"
        style={{ marginTop: -radii.sheet }}
      >
        <SheetHandle />
        <ScrollView key={step} tabIndex={0} alwaysBounceVertical={false} className="grow-0">
          <View className="gap-3.5 px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
            {children}
            {isLargeText && (
              <Text variant="caption" tone="muted">
                {t('privacy')}
              </Text>
            )}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
