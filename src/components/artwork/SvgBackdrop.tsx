import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { wrapInSvg } from './glyphs';

/** Centres `markup`, drawn in a square of `size` units, behind its parent's other children. */
export function SvgBackdrop({ markup, size }: { markup: string; size: number }) {
  return (
    <View aria-hidden className="absolute inset-0">
      <SvgXml xml={wrapInSvg(size, markup)} width="100%" height="100%" />
    </View>
  );
}
