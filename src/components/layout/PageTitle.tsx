import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { mergeClassNames } from '@/utils/class-names';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  className?: string;
}

/** The large title of a tab or a form step. It has no padding of its own. */
export function PageTitle({ title, subtitle, trailing, className }: PageTitleProps) {
  return (
    <View className={mergeClassNames('flex-row items-center gap-3', className)}>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}
