const path = require('node:path');

const { darkTheme, fontFamilies, lightTheme, radii, typeScale } = require('./src/theme/tokens.ts');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));

/** Returns `{ 'health-soft': '#F0E8FD', ... }`. A tone's bare name is its fill. */
function flattenColors(theme) {
  const colors = { ...theme.colors };
  for (const [tone, { fill, text, soft }] of Object.entries(theme.tones)) {
    const name = tone.replace('_', '-');
    Object.assign(colors, { [name]: fill, [`${name}-text`]: text, [`${name}-soft`]: soft });
  }
  return colors;
}

function createColorVariables(theme) {
  const convertToChannels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  return Object.fromEntries(
    Object.entries(flattenColors(theme)).map(([name, hex]) => [
      `--color-${name}`,
      convertToChannels(hex).join(' '),
    ]),
  );
}

const colors = mapValues(
  flattenColors(lightTheme),
  (_hex, name) => `rgb(var(--color-${name}) / <alpha-value>)`,
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the browser preview loads this file from another project root.
  content: [path.join(__dirname, 'app/**/*.tsx'), path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Each weight is its own font file, so `font-bold` selects a family instead of a weight.
    fontFamily: fontFamilies,
    fontWeight: {},
    extend: {
      colors,
      // `text-health` uses the tone's text colour, which stays readable in the dark scheme.
      textColor: mapValues(colors, (color, name) => colors[`${name}-text`] ?? color),
      fontSize: mapValues(typeScale, (size) => [`${size.fontSize}px`, `${size.lineHeight}px`]),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(lightTheme),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(darkTheme) },
      }),
  ],
};
