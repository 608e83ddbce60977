import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/utils/class-names';

/** Fills the screen below the status bar, without padding or scrolling. For list screens. */
export function Screen({ children, className }: { children: ReactNode; className?: string }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClassNames('flex-1 bg-background', className)}
      style={{ paddingTop: insets.top }}
    >
      {children}
    </View>
  );
}
