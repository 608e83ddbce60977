import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces a validation message. Renders nothing without one. */
export function FieldError({ message }: { message: string | undefined }) {
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="shrink flex-row gap-1.5">
      {!isLargeText && (
        <View className="pt-0.5">
          <Icon name="alert-circle" size={15} tone="emergency" />
        </View>
      )}
      <Text variant="caption" tone="emergency" className="font-medium">
        {message}
      </Text>
    </View>
  );
}
