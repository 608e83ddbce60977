import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClassNames } from '@/utils/class-names';

import { Card } from './Card';

/** A grey block. Size it with `className` and put it inside a `SkeletonGroup`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={mergeClassNames('rounded-lg bg-border', className)} />;
}

/** Pulses its skeletons together and reads as one "Loading" element. */
export function SkeletonGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.9);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('state.loading')}
      style={animatedStyle}
    >
      <View className={mergeClassNames('gap-2.5', className)}>{children}</View>
    </Animated.View>
  );
}

interface SkeletonListProps {
  count?: number;
  leading?: 'photo' | 'avatar';
  className?: string;
}

export function SkeletonList({ count = 4, leading = 'photo', className }: SkeletonListProps) {
  const hasPhoto = leading === 'photo';
  return (
    <SkeletonGroup className={className}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <Skeleton
            className={hasPhoto ? 'h-[88px] w-[88px] rounded-xl' : 'h-10 w-10 rounded-full'}
          />
          <View className="flex-1 gap-2.5">
            {hasPhoto && <Skeleton className="h-5 w-20 rounded-full" />}
            <Skeleton className="h-3.5 w-4/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
