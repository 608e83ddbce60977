import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface HeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, leading = 'back', onLeadingPress, trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  // Large text gets its own row and a smaller base size, which leaves room for a list below.
  const heading = title !== undefined && (
    <Text
      role="heading"
      variant={isLargeText ? 'label' : 'subheading'}
      className={isLargeText ? 'pt-1' : 'text-center'}
    >
      {title}
    </Text>
  );

  return (
    <View className="px-4 py-2">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`actions.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
        <View className="flex-1">{!isLargeText && heading}</View>
        <View className="min-w-11 shrink items-end">{trailing}</View>
      </View>
      {isLargeText && heading}
    </View>
  );
}
