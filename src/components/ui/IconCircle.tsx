import { View } from 'react-native';

import { useTheme, type Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';

import { Icon } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isSolid?: boolean;
}

export function IconCircle({ icon, tone = 'primary', size = 44, isSolid }: IconCircleProps) {
  const { fill, soft } = useTheme().tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: isSolid ? fill : soft }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} tone={isSolid ? 'white' : tone} />
    </View>
  );
}
