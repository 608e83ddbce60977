import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.6;
const LARGEST_FONT_SCALE = 2.5;

/** True when the system text is so large that side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** True when one long word at its usual base size is wider than a small screen. */
export function useIsLargestText(): boolean {
  return useWindowDimensions().fontScale >= LARGEST_FONT_SCALE;
}
