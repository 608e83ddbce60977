import { View } from 'react-native';

export function SheetHandle() {
  return <View className="my-2 h-[5px] w-10 self-center rounded-full bg-border" />;
}
