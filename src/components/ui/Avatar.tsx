import { useWindowDimensions, View } from 'react-native';

import { i18n } from '@/locales/i18n';
import { useTheme, type Tone } from '@/theme';

import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'food_water', 'health', 'adoption', 'lost_pet'];

function selectTone(name: string): Tone {
  const sum = Array.from(name).reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
}

/** The initial of `name` in a circle that grows with the text size. Screen readers skip it. */
export function Avatar({ name, size = 36, tone = selectTone(name) }: AvatarProps) {
  const { soft } = useTheme().tones[tone];
  const lineHeight = size * 0.55;
  const diameter = Math.max(size, lineHeight * useWindowDimensions().fontScale);
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ minWidth: diameter, minHeight: diameter, backgroundColor: soft }}
    >
      <Text variant="strong" tone={tone} style={{ fontSize: size * 0.4, lineHeight }}>
        {initial.toLocaleUpperCase(i18n.language)}
      </Text>
    </View>
  );
}
