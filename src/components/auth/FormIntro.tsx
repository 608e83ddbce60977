import { View } from 'react-native';

import { PageTitle } from '@/components/layout';
import { IconCircle } from '@/components/ui';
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
    <View className="gap-3 pb-1">
      <IconCircle icon={icon} tone={tone} size={56} />
      <PageTitle title={title} subtitle={message} />
    </View>
  );
}
