import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.6;

/** True when the system text is so large that side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
