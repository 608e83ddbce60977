import { drawGlyph } from './glyphs';

const FLARE_COLOR = '#FBBF24';

/** Draws the paw with three flare rays above it, in a 100 x 100 box. */
export function drawLogo(pawColor: string): string {
  return `
    ${drawGlyph('paw', { centerX: 50, centerY: 57, size: 58, color: pawColor })}
    <path d="M50 15v9M30.5 21.5l4.5 6.5M69.5 21.5l-4.5 6.5" fill="none"
      stroke="${FLARE_COLOR}" stroke-width="5" stroke-linecap="round"/>`;
}
