import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsLargestText } from '@/hooks/useIsLargeText';
import { useTheme, type Tone } from '@/theme';
import { mergeClassNames } from '@/utils/class-names';

import {
  ROW_CLASS_NAME,
  RowContent,
  STACKED_ROW_CLASS_NAME,
  type RowContentProps,
} from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  switchTone?: Tone;
  disabled?: boolean;
  className?: string;
}

/** A row that is one switch as a whole, for touch and for the screen reader. */
export function SwitchRow({
  value,
  onValueChange,
  switchTone = 'primary',
  disabled,
  className,
  ...content
}: SwitchRowProps) {
  const { colors, tones } = useTheme();
  const isLargestText = useIsLargestText();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={mergeClassNames(
        ROW_CLASS_NAME,
        isLargestText && STACKED_ROW_CLASS_NAME,
        disabled && 'opacity-40',
        className,
      )}
    >
      <RowContent {...content} />
      <View
        className="w-[50px] rounded-full p-[3px]"
        style={{ backgroundColor: value ? tones[switchTone].fill : colors.outline }}
      >
        <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
