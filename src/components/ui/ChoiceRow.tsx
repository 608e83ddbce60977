import { useIsLargestText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';
import {
  ROW_CLASS_NAME,
  RowContent,
  STACKED_ROW_CLASS_NAME,
  type RowContentProps,
} from './RowContent';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: keyof typeof INDICATOR_ICONS;
  isChecked: boolean;
  onPress: () => void;
  className?: string;
}

export function ChoiceRow({ role, isChecked, onPress, className, ...content }: ChoiceRowProps) {
  const isLargestText = useIsLargestText();
  return (
    <Touchable
      role={role}
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isChecked}
      onPress={onPress}
      className={mergeClassNames(
        ROW_CLASS_NAME,
        isLargestText && STACKED_ROW_CLASS_NAME,
        className,
      )}
    >
      <RowContent {...content} />
      <Icon
        name={INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={26}
        tone={isChecked ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}
