import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/utils/class-names';

/** Lays buttons side by side, and stacks them when their labels no longer fit. */
export function ButtonRow({ children, className }: { children: ReactNode; className?: string }) {
  const isPair = Children.toArray(children).length === 2;
  return (
    <View className={mergeClassNames('flex-row flex-wrap gap-2.5', className)}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View className={mergeClassNames('max-w-full grow', isPair && 'min-w-[47%]')}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
