import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces a validation message. Renders nothing without one. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="shrink flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={15} tone="emergency" />
      <Text variant="caption" tone="emergency" className="font-medium">
        {message}
      </Text>
    </View>
  );
}
