import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

/** `children` sit at the end of the row, and wrap below `title` when both do not fit. */
export function DetailHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
    </View>
  );
}
