// SVG markup in a 24 x 24 box, shared by the components and by scripts/render-artwork.ts.
// drawGlyph supplies the fill and replaces `currentColor`.

const GLYPHS = {
  paw: `
    <ellipse cx="3.9" cy="10.9" rx="2.3" ry="3" transform="rotate(-22 3.9 10.9)"/>
    <ellipse cx="8.8" cy="5.9" rx="2.45" ry="3.3" transform="rotate(-9 8.8 5.9)"/>
    <ellipse cx="15.2" cy="5.9" rx="2.45" ry="3.3" transform="rotate(9 15.2 5.9)"/>
    <ellipse cx="20.1" cy="10.9" rx="2.3" ry="3" transform="rotate(22 20.1 10.9)"/>
    <path d="M12 11.2c-3.3 0-6.6 4.4-6.6 7.6 0 1.8 1.2 2.7 2.7 2.7 1.6 0 2.6-.9 3.9-.9s2.3.9 3.9.9c1.5 0 2.7-.9 2.7-2.7 0-3.2-3.3-7.6-6.6-7.6z"/>`,
  bowl: `
    <circle cx="7.6" cy="7.9" r="1.9"/>
    <circle cx="12" cy="6.3" r="2.1"/>
    <circle cx="16.4" cy="7.9" r="1.9"/>
    <path d="M5.7 10.8h12.6c.7 0 1.3.4 1.5 1l2.5 6.3c.3.9-.3 1.7-1.2 1.7H2.9c-.9 0-1.5-.8-1.2-1.7l2.5-6.3c.2-.6.8-1 1.5-1z"/>`,
  medicalKit: `
    <path fill-rule="evenodd" d="M9.5 2.5h5A2.3 2.3 0 0 1 16.8 4.8V6H19a3 3 0 0 1 3 3v9a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3h2.2V4.8a2.3 2.3 0 0 1 2.3-2.3zM9 6h6V4.3H9zM11 9.5v3H8v2h3v3h2v-3h3v-2h-3v-3z"/>`,
  house: `
    <path d="M11.2 2.6a1.2 1.2 0 0 1 1.6 0l9.4 8.4c.6.6.2 1.5-.6 1.5H20V20a1.5 1.5 0 0 1-1.5 1.5h-4V16a1 1 0 0 0-1-1h-3a1 1 0 0 0-1 1v5.5h-4A1.5 1.5 0 0 1 4 20v-7.5H2.4c-.8 0-1.2-.9-.6-1.5z"/>`,
  tick: `
    <path d="M4.5 12.8l5 5L19.5 6.5" fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>`,
  exclamation: `
    <path d="M12 1.5c1.4 0 2.4 1.1 2.3 2.5l-.7 9.7a1.6 1.6 0 0 1-3.2 0L9.7 4c-.1-1.4.9-2.5 2.3-2.5z"/>
    <circle cx="12" cy="20" r="2.3"/>`,
};

export type GlyphName = keyof typeof GLYPHS;

interface GlyphOptions {
  centerX: number;
  centerY: number;
  size: number;
  color: string;
}

export function drawGlyph(
  name: GlyphName,
  { centerX, centerY, size, color }: GlyphOptions,
): string {
  const transform = `translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / 24})`;
  const shapes = GLYPHS[name].replaceAll('currentColor', color);
  return `<g transform="${transform}" fill="${color}">${shapes}</g>`;
}

export function wrapInSvg(size: number, markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${markup}</svg>`;
}
