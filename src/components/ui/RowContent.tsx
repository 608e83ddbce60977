import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargestText, useIsLargeText } from '@/hooks/useIsLargeText';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';
import { Text, type ContentTone } from './Text';

export const ROW_CLASS_NAME =
  'min-h-[52px] flex-row items-center gap-3 rounded-control px-3.5 py-2';

/** At the largest text sizes, moves a row's switch or indicator above the full-width title. */
export const STACKED_ROW_CLASS_NAME = 'flex-wrap-reverse gap-y-0 pt-4';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for an `Avatar` or `IconCircle`. */
  leading?: ReactNode;
  /** A tag or value after the title. It wraps below the title when both do not fit. */
  trailing?: ReactNode;
  tone?: ContentTone;
}

/** The part that `ListRow`, `SwitchRow` and `ChoiceRow` share. */
export function RowContent({ title, subtitle, icon, leading, trailing, tone }: RowContentProps) {
  // Large text needs the width more than the decorative icon does.
  const isLargeText = useIsLargeText();
  const isLargestText = useIsLargestText();
  return (
    <>
      {!isLargeText && (leading ?? (icon && <Icon name={icon} size={22} tone={tone} />))}
      <View
        className={mergeClassNames(
          'flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1',
          isLargestText ? 'w-full' : 'flex-1',
          isLargeText && 'py-2',
        )}
      >
        <View className="max-w-full">
          <Text
            tone={tone}
            variant={isLargestText ? 'caption' : 'body'}
            className={leading ? 'font-bold' : 'font-medium'}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
}
