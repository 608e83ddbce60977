import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient, IconButton, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { showActionSheet, type ActionSheetOptions } from '@/stores/overlay.store';

/** The bar's height below the status bar. */
export const TOP_BAR_HEIGHT = 60;
const SCRIM_COLORS = ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0)'] as const;

interface DetailTopBarProps {
  title: string;
  menu?: ActionSheetOptions;
  /** False while the bar floats over the photo. */
  isOpaque: boolean;
}

export function DetailTopBar({ title, menu, isOpaque }: DetailTopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const variant = isOpaque ? 'surface' : 'overlay';

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: insets.top }}
    >
      {isOpaque ? (
        <View className="absolute inset-0 border-b border-border bg-background" />
      ) : (
        <Gradient
          pointerEvents="none"
          colors={SCRIM_COLORS}
          end={{ x: 0, y: 1 }}
          className="absolute inset-0"
        />
      )}
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <View
        pointerEvents="box-none"
        className="flex-row items-center justify-between gap-2 px-4"
        style={{ minHeight: TOP_BAR_HEIGHT }}
      >
        <IconButton
          variant={variant}
          icon="chevron-back"
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
        {isOpaque && !isLargeText && (
          <Text aria-hidden variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {menu?.actions.length ? (
          <IconButton
            variant={variant}
            icon="ellipsis-horizontal"
            label={t('actions.more')}
            onPress={() => showActionSheet(menu)}
          />
        ) : (
          <View pointerEvents="none" className="w-11" />
        )}
      </View>
    </View>
  );
}
