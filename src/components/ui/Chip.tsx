import { shadows, type Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  iconTone?: Tone;
}

export function Chip({ label, isSelected, onPress, icon, iconTone }: ChipProps) {
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-11 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1.5',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
      )}
      style={{ boxShadow: shadows.subtle }}
    >
      {icon && <Icon name={icon} size={16} tone={isSelected ? 'white' : iconTone} />}
      <Text variant="label" tone={isSelected ? 'white' : 'default'}>
        {label}
      </Text>
    </Touchable>
  );
}
