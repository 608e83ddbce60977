import { View } from 'react-native';

import { IconCircle, Text } from '@/components/ui';
import type { Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';

interface FormIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function FormIntro({ icon, tone, title, message }: FormIntroProps) {
  return (
    <View className="gap-1.5 px-2 pb-2">
      <View className="mb-1.5 items-center">
        <IconCircle icon={icon} tone={tone} size={64} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
