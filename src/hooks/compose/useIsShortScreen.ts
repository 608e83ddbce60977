import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 640;

/** True when the window is too short for a large photo and the controls below it. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
