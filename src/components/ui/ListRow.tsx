import { useIsLargestText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Defaults to `title`. Set it when `trailing` carries information. */
  spokenLabel?: string;
  hasChevron?: boolean;
  className?: string;
}

export function ListRow({ onPress, spokenLabel, hasChevron, className, ...content }: ListRowProps) {
  const isLargestText = useIsLargestText();
  return (
    <Touchable
      label={spokenLabel ?? content.title}
      accessibilityHint={content.subtitle}
      onPress={onPress}
      className={mergeClassNames(ROW_CLASS_NAME, className)}
    >
      <RowContent {...content} />
      {hasChevron && !isLargestText && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}
