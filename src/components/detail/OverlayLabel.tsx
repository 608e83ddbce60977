import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/types/icon.types';

/** A short text that stays legible over any photo. */
export function OverlayLabel({ text, icon }: { text: string; icon?: IconName }) {
  return (
    <View className="shrink flex-row items-center gap-1.5 rounded-control bg-black/70 px-2.5 py-1.5">
      {icon && <Icon name={icon} size={14} tone="white" />}
      <Text variant="tag" tone="white">
        {text}
      </Text>
    </View>
  );
}
