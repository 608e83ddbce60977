import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Adapters } from '@/adapters';
import { App } from '../../app/App';
import './phone.css';

const NOTCHED_PHONE_MIN_HEIGHT = 780;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** The app, with the safe-area insets of a phone of the window's size. */
export function PreviewPhone({ adapters }: { adapters: Adapters }) {
  const { width, height } = useWindowDimensions();
  const insets = height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <App adapters={adapters} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
