import { ActivityIndicator } from 'react-native';

import { useIsLargestText, useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { getContentColor, Icon } from './Icon';
import { Text, type ContentTone } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'white' },
  tonal: { className: 'bg-primary-soft', tone: 'primary' },
  outline: { className: 'border border-border', tone: 'default' },
  text: { className: '', tone: 'primary' },
  danger: { className: 'bg-emergency', tone: 'white' },
  dangerOutline: { className: 'border border-border', tone: 'emergency' },
} satisfies Record<string, { className: string; tone: ContentTone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for the screen reader, such as "Call Elm Vet" for "Call". */
  spokenLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  className,
}: ButtonProps) {
  const theme = useTheme();
  const { tone, className: variantClassName } = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  const isLargestText = useIsLargestText();
  const isSmall = size === 'small';

  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      className={mergeClassNames(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        isSmall ? 'min-h-11 px-3' : 'min-h-[52px] px-4',
        isLargestText && 'px-2',
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getContentColor(theme, tone)} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} tone={tone} size={isSmall ? 17 : 19} />
      )}
      <Text
        variant={isSmall ? 'strong' : 'subheading'}
        tone={tone}
        className={mergeClassNames('text-center', isLargestText && 'text-caption')}
      >
        {label}
      </Text>
    </Touchable>
  );
}
