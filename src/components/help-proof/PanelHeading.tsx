import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PanelHeadingProps {
  title: string;
  message?: string;
  /** Defaults to `title`. */
  announcement?: string;
}

export function PanelHeading({ title, message, announcement = title }: PanelHeadingProps) {
  useAnnouncement(announcement);
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && <Text tone="muted">{message}</Text>}
    </View>
  );
}
