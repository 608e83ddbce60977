import { View } from 'react-native';

import { lightTheme, shadows } from '@/theme';

import { drawLogo } from './logo-svg';
import { SvgBackdrop } from './SvgBackdrop';

/** The app's mark on a white tile. */
export function Logo({ size = 76 }: { size?: number }) {
  return (
    <View
      className="bg-white"
      style={{ width: size, height: size, borderRadius: size * 0.3, boxShadow: shadows.floating }}
    >
      <SvgBackdrop markup={drawLogo(lightTheme.tones.primary.fill)} size={100} />
    </View>
  );
}
