// Renders the PNG files in assets/ from the app's SVG drawings. Run with `npm run generate:artwork`.
import sharp from 'sharp';

import type { PinVariant } from '@/adapters';
import { drawGlyph, wrapInSvg } from '@/components/artwork/glyphs';
import { drawLogo } from '@/components/artwork/logo-svg';
import { drawPinShapes, getPinFrame, PIN_GLYPHS } from '@/components/artwork/pin-svg';
import { gradients, WHITE } from '@/theme/tokens';

const PIN_SCALE_SUFFIXES = { '': 1, '@2x': 2, '@3x': 3 };

function drawBackground(cornerRadius: number): string {
  const [startColor, endColor] = gradients.action;
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function scaleFromCenter(scale: number, markup: string): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${markup}</g>`;
}

function rasterizeSvg(svg: string, pixels: number) {
  const sizedSvg = svg.replace('<svg ', `<svg width="${pixels}" height="${pixels}" `);
  return sharp(Buffer.from(sizedSvg)).png({ compressionLevel: 9 });
}

async function renderArtwork(): Promise<void> {
  const logo = drawLogo(WHITE);

  // The App Store rejects an icon that has an alpha channel.
  await rasterizeSvg(wrapInSvg(100, drawBackground(0) + logo), 1024)
    .removeAlpha()
    .toFile('assets/icon.png');
  // Android's launcher masks everything outside the central 66 of 108 units.
  await rasterizeSvg(wrapInSvg(100, scaleFromCenter(0.68, logo)), 1024).toFile(
    'assets/adaptive-icon.png',
  );
  await rasterizeSvg(wrapInSvg(100, drawBackground(50) + scaleFromCenter(0.9, logo)), 512).toFile(
    'assets/splash-icon.png',
  );
  // Android draws a notification icon from its alpha channel alone.
  const paw = drawGlyph('paw', { centerX: 12, centerY: 12, size: 22, color: WHITE });
  await rasterizeSvg(wrapInSvg(24, paw), 96).toFile('assets/notification-icon.png');

  for (const variant of Object.keys(PIN_GLYPHS) as PinVariant[]) {
    const { x, y, size } = getPinFrame(variant);
    const svg = wrapInSvg(
      size,
      `<g transform="translate(${-x} ${-y})">${drawPinShapes(variant)}</g>`,
    );
    for (const [suffix, scale] of Object.entries(PIN_SCALE_SUFFIXES)) {
      await rasterizeSvg(svg, size * scale).toFile(`assets/pins/${variant}${suffix}.png`);
    }
  }
}

void renderArtwork();
