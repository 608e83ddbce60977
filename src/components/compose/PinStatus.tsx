import { ActivityIndicator, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { DraftPin } from '@/hooks/compose/useDraftPin';
import { shadows, useTheme } from '@/theme';

export function PinStatus({ pin, text }: { pin: DraftPin; text: string }) {
  const { tones } = useTheme();
  const hasFix = pin.position !== null && !pin.position.isManual;
  return (
    <View
      className="min-h-9 max-w-full flex-row items-center gap-1.5 self-start rounded-card border border-border bg-card px-3 py-1.5"
      style={{ boxShadow: shadows.floating }}
    >
      {pin.fixStatus === 'locating' ? (
        <ActivityIndicator aria-hidden color={tones.primary.text} />
      ) : (
        <Icon name={hasFix ? 'locate' : 'hand-left'} size={16} tone="primary" />
      )}
      <Text variant="label">{text}</Text>
    </View>
  );
}
