import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUserId } from '@/stores/session.store';
import type { PublicUser } from '@/types/api.types';

interface FeedRowProps {
  leading: ReactNode;
  author: PublicUser;
  age: string;
  text: string;
  menuButton: ReactNode;
  /** Goes under the text. */
  children?: ReactNode;
}

/** A note or a sighting. With large text, the text takes the full width below the byline. */
export function FeedRow({ leading, author, age, text, menuButton, children }: FeedRowProps) {
  const { t } = useTranslation('report');
  const isLargeText = useIsLargeText();
  const name = useUserId() === author.id ? t('you') : author.first_name;
  const byline = (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant="strong">{name}</Text>
      <Text variant="caption" tone="muted">
        {age}
      </Text>
    </View>
  );
  const body = (
    <>
      <Text selectable>{text}</Text>
      {children}
    </>
  );

  if (isLargeText) {
    return (
      <View className="gap-1">
        <View className="flex-row items-center justify-between">
          {leading}
          {menuButton}
        </View>
        {byline}
        {body}
      </View>
    );
  }
  return (
    <View className="flex-row items-start">
      {leading}
      <View className="ml-3 flex-1">
        {byline}
        {body}
      </View>
      {menuButton}
    </View>
  );
}
