import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Icon, Photo, Text, TouchableCard, type PhotoSource } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { mergeClassNames } from '@/utils/class-names';
import { formatDetails } from '@/utils/format';

/** Below this width the photo shrinks, so that two tags still fit on one line. */
const NARROW_WINDOW_WIDTH = 360;

/** Falsy entries are skipped, so that callers can write `condition && text`. */
type OptionalTexts = (string | false | null | undefined)[];

interface SummaryCardProps {
  photo: PhotoSource | undefined;
  tags: ReactNode;
  /** The text of `tags`, for the screen reader. */
  tagLabels: OptionalTexts;
  title: string;
  details: OptionalTexts;
  /** A last line that says who is on the way. */
  responderText?: string;
  /** Without it the card is not a button. */
  onPress?: () => void;
  /** Omits the border, for use inside another card. */
  isNested?: boolean;
}

/** The layout that reports, notices and unsent items share in lists. */
export function SummaryCard({
  photo,
  tags,
  tagLabels,
  title,
  details,
  responderText,
  onPress,
  isNested,
}: SummaryCardProps) {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const className = mergeClassNames(
    'gap-3 p-2.5',
    !isLargeText && 'flex-row items-center',
    isNested && 'border-0',
  );

  const content = (
    <>
      <Photo
        source={photo}
        size="thumbnail"
        label={null}
        className={isNarrow ? 'h-[68px] w-[68px] rounded-xl' : 'h-[88px] w-[88px] rounded-xl'}
      />
      <View className={mergeClassNames('gap-1', !isLargeText && 'flex-1')}>
        <View className="flex-row flex-wrap gap-1.5">{tags}</View>
        <Text variant="strong" numberOfLines={isLargeText ? 6 : 2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDetails(details)}
        </Text>
        {responderText !== undefined && (
          <View className="flex-row items-center gap-1">
            <Icon name="walk" size={14} tone="primary" />
            <Text variant="label" tone="primary">
              {responderText}
            </Text>
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) return <Card className={className}>{content}</Card>;
  const label = [...tagLabels, title, ...details, responderText].filter(Boolean).join(', ');
  return (
    <TouchableCard label={label} onPress={onPress} className={className}>
      {content}
    </TouchableCard>
  );
}
