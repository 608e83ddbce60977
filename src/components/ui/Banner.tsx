import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme, type Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  /** A bold first sentence. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces the text when it appears. */
  isAlert?: boolean;
  /** Buttons under the text. */
  children?: ReactNode;
  className?: string;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = 'information-circle',
  isAlert = false,
  children,
  className,
}: BannerProps) {
  const { soft } = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(' ') : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={mergeClassNames('gap-2.5 rounded-control px-3.5 py-3', className)}
      style={{ backgroundColor: soft }}
    >
      <View className="flex-row gap-2.5">
        {!isLargeText && <Icon name={icon} size={18} tone={tone} />}
        <Text variant="caption" className="flex-1">
          {title !== undefined && <Text variant="label">{title} </Text>}
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
