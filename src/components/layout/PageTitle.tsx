import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useIsLargestText, useIsLargeText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/utils/class-names';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  /** A tab's button. It moves above the title when both do not fit in one row. */
  trailing?: ReactNode;
  className?: string;
}

/** The large title of a tab or a form step. It has no padding of its own. */
export function PageTitle({ title, subtitle, trailing, className }: PageTitleProps) {
  const isLargeText = useIsLargeText();
  // A tab's title is one long word, which stays whole only from a smaller base size.
  const compactVariant = useIsLargestText() ? 'label' : 'heading';
  return (
    <View className={mergeClassNames(!trailing && 'gap-0.5', className)}>
      <View className="flex-row flex-wrap-reverse items-center justify-end gap-x-3">
        <Text
          role="heading"
          variant={trailing && isLargeText ? compactVariant : 'title'}
          className="max-w-full grow tracking-[-0.4px]"
        >
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
    </View>
  );
}
