import { SvgXml } from 'react-native-svg';

import { drawGlyph, wrapInSvg, type GlyphName } from './glyphs';

export function Glyph({ name, size, color }: { name: GlyphName; size: number; color: string }) {
  const xml = wrapInSvg(24, drawGlyph(name, { centerX: 12, centerY: 12, size: 24, color }));
  return <SvgXml aria-hidden xml={xml} width={size} height={size} />;
}
