import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedRipple = Animated.createAnimatedComponent(TouchableRipple);

const PRESSED_SCALE = 0.97;
const SPRING = { damping: 20, stiffness: 400, mass: 0.6 };
/** Under a mouse pointer, Paper would replace the control's background with its own grey. */
const NO_HOVER_FILL = { backgroundColor: '' };

export interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-busy'
  | 'accessibilityHint'
  | 'onLayout'
  | 'testID'
> {
  /** What the screen reader speaks. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a labelled ripple that springs on press and clips its children. */
export function Touchable({ label, onPress, style, children, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[NO_HOVER_FILL, style, animatedStyle]}
      {...props}
    >
      <>{children}</>
    </AnimatedRipple>
  );
}

// Animated components ignore `className`, so NativeWind converts it to `style` beforehand.
cssInterop(Touchable, { className: 'style' });
