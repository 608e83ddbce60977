import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  title,
  message,
  icon = 'paw',
  tone,
  action,
  children,
  className,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={mergeClassNames(
        'items-center gap-1.5',
        isLargeText ? 'py-4' : 'px-4 py-10',
        className,
      )}
    >
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="heading" className="mt-2 max-w-full text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {message}
      </Text>
      {action && (
        <Button variant="tonal" className={isLargeText ? 'mt-3' : 'mt-3 px-6'} {...action} />
      )}
      {children}
    </View>
  );
}
