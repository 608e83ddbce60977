import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme, type Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  /** Goes under the message. */
  children?: ReactNode;
}

/** Says and announces how a report or notice has ended. */
export function StatusCard({ icon, tone, title, message, children }: StatusCardProps) {
  const { soft } = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(title);

  return (
    <View
      className={mergeClassNames('gap-3 rounded-card p-3.5', !isLargeText && 'flex-row')}
      style={{ backgroundColor: soft }}
    >
      <IconCircle isSolid icon={icon} tone={tone} />
      <View className="shrink justify-center gap-0.5">
        <Text variant="subheading">{title}</Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {children}
      </View>
    </View>
  );
}
