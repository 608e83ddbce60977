import { View } from 'react-native';

import { useIsLargestText } from '@/hooks/useIsLargeText';
import { useTheme, type Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSolid?: boolean;
  className?: string;
}

export function Tag({ label, tone = 'neutral', icon, isSolid, className }: TagProps) {
  const { fill, soft } = useTheme().tones[tone];
  const isLargestText = useIsLargestText();
  const contentTone = isSolid ? 'white' : tone;
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 rounded-control px-2 py-1',
        className,
      )}
      style={{ backgroundColor: isSolid ? fill : soft }}
    >
      {icon && !isLargestText && <Icon name={icon} size={13} tone={contentTone} />}
      <Text variant="tag" tone={contentTone}>
        {label}
      </Text>
    </View>
  );
}
