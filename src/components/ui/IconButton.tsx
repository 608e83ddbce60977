import { shadows } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';
import type { ContentTone } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { className: 'bg-surface', tone: 'default' },
  plain: { className: '', tone: 'muted' },
  floating: { className: 'border border-border bg-card', tone: 'default' },
  overlay: { className: 'bg-black/60', tone: 'white' },
  primary: { className: 'bg-primary', tone: 'white' },
} satisfies Record<string, { className: string; tone: ContentTone }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: ContentTone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  variant = 'surface',
  tone = VARIANTS[variant].tone,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        props.disabled && 'opacity-40',
        className,
      )}
      style={variant === 'floating' ? { boxShadow: shadows.floating } : undefined}
      {...props}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}
