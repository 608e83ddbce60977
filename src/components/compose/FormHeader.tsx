import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/layout';
import { ProgressBar, Text } from '@/components/ui';

interface FormHeaderProps {
  title: string;
  /** `number` starts at 1. */
  progress?: { number: number; total: number };
}

export function FormHeader({ title, progress }: FormHeaderProps) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();

  return (
    <View>
      <Header
        title={title}
        leading="close"
        onLeadingPress={() => navigation.dispatch(StackActions.pop())}
        trailing={
          progress && (
            <View
              aria-hidden
              className="min-h-11 min-w-11 items-center justify-center rounded-full bg-primary-soft px-2"
            >
              <Text variant="label" tone="primary">
                {progress.number}/{progress.total}
              </Text>
            </View>
          )
        }
      />
      {progress && (
        <ProgressBar
          isSegmented
          label={t('step', progress)}
          value={progress.number}
          max={progress.total}
          className="mx-4 mb-1.5"
        />
      )}
    </View>
  );
}
