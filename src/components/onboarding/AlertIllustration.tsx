import { View } from 'react-native';

import { Card, IconCircle } from '@/components/ui';
import { shadows } from '@/theme';

/** A notification drawn without words, so that it cannot be mistaken for a real alert. */
export function AlertIllustration() {
  return (
    <Card className="flex-row items-center gap-3 p-3" style={{ boxShadow: shadows.floating }}>
      <IconCircle isSolid icon="notifications" size={40} />
      <View className="flex-1 gap-2">
        <View className="h-2.5 w-2/5 rounded-full bg-emergency" />
        <View className="h-2.5 w-4/5 rounded-full bg-border" />
      </View>
    </Card>
  );
}
