import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/utils/class-names';

/** Holds a screen's main action above the home indicator. */
export function BottomBar({ children, className }: { children: ReactNode; className?: string }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClassNames('gap-2 border-t border-border bg-background px-4 pt-3', className)}
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </View>
  );
}
