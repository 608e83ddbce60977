import { View } from 'react-native';

import { mergeClassNames } from '@/utils/class-names';

interface ProgressBarProps {
  label: string;
  value: number;
  max?: number;
  /** Draws `max` separate segments, for the steps of a form. */
  isSegmented?: boolean;
  className?: string;
}

export function ProgressBar({ label, value, max = 1, isSegmented, className }: ProgressBarProps) {
  const percent = Math.round(Math.min(value / max, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClassNames(
        'flex-row rounded-full',
        isSegmented ? 'h-1.5 gap-2' : 'h-2 bg-border',
        className,
      )}
    >
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'flex-1 rounded-full',
              index < value ? 'bg-accent' : 'bg-border',
            )}
          />
        ))
      ) : (
        <View className="rounded-full bg-accent" style={{ width: `${percent}%` }} />
      )}
    </View>
  );
}
