import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/utils/class-names';

import { Touchable, type TouchableProps } from './Touchable';

const CARD_CLASS_NAME = 'rounded-card border border-border bg-card p-3.5';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClassNames(CARD_CLASS_NAME, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: TouchableProps) {
  return <Touchable className={mergeClassNames(CARD_CLASS_NAME, className)} {...props} />;
}
