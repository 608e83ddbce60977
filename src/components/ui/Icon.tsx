import Ionicons from '@expo/vector-icons/Ionicons';

import { Glyph } from '@/components/artwork/Glyph';
import { useTheme, WHITE, type Theme } from '@/theme';
import type { IconName } from '@/types/icon.types';

import type { ContentTone } from './Text';

export function getContentColor({ colors, tones }: Theme, tone: ContentTone): string {
  if (tone === 'default') return colors.foreground;
  if (tone === 'muted') return colors.muted;
  if (tone === 'white') return WHITE;
  return tones[tone].text;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ContentTone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative icon. The control or text beside it carries the spoken label. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps) {
  const theme = useTheme();
  const iconColor = color ?? getContentColor(theme, tone);
  if (name === 'bowl') return <Glyph name="bowl" size={size} color={iconColor} />;
  return <Ionicons aria-hidden name={name} size={size} color={iconColor} />;
}
