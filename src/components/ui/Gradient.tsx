import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';

/** A `LinearGradient` that accepts `className`. It runs diagonally unless `start` and `end` are set. */
export function Gradient(props: LinearGradientProps) {
  return <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}

cssInterop(Gradient, { className: 'style' });
