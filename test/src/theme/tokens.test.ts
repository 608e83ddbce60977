import { darkTheme, gradients, lightTheme, WHITE } from '@/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BOUNDARY_CONTRAST = 3;

// https://www.w3.org/TR/WCAG21/#dfn-relative-luminance
function calculateLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateLowestContrast(foreground, backgrounds) {
  const ratios = backgrounds.map((background) => {
    const luminances = [foreground, background].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  const neutralBackgrounds = [colors.background, colors.card, colors.surface];
  const softBackgrounds = Object.values(tones).map(({ soft }) => soft);

  it.each(['foreground', 'muted'])('%s text is readable on every background', (token) => {
    const contrast = calculateLowestContrast(colors[token], [
      ...neutralBackgrounds,
      ...softBackgrounds,
    ]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))(
    '%s text is readable on its tint and on neutrals',
    (_tone, tone) => {
      const contrast = calculateLowestContrast(tone.text, [tone.soft, ...neutralBackgrounds]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('white text is readable on every fill', () => {
    const fills = [...Object.values(tones).map(({ fill }) => fill), ...gradients.brand];

    expect(calculateLowestContrast(WHITE, fills)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('the outline of an input is visible', () => {
    const contrast = calculateLowestContrast(colors.outline, [colors.background, colors.card]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_BOUNDARY_CONTRAST);
  });
});
