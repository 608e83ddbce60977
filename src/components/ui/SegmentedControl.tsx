import { View } from 'react-native';

import { shadows } from '@/theme';
import { mergeClassNames } from '@/utils/class-names';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** What the screen reader calls the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>) {
  // When Yoga wraps a row, it resolves a percentage `minWidth` against the row's parent. Padding on
  // the row itself would therefore move the last option to a second line.
  return (
    <View className="rounded-control bg-surface p-1">
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onValueChange(option.value)}
              className={mergeClassNames(
                'min-h-11 max-w-full grow items-center justify-center rounded-xl px-3 py-1.5',
                isSelected && 'bg-background',
              )}
              style={{
                minWidth: `${Math.floor(99 / options.length)}%`,
                boxShadow: isSelected ? shadows.subtle : undefined,
              }}
            >
              <Text
                variant="strong"
                tone={isSelected ? 'default' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
