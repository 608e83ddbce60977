import type { PinVariant } from '@/adapters';
import { lightTheme, WHITE } from '@/theme/tokens';

import { drawGlyph, wrapInSvg, type GlyphName } from './glyphs';

export const PIN_GLYPHS = {
  emergency: 'exclamation',
  health: 'medicalKit',
  food_water: 'bowl',
  adoption: 'house',
  lost_pet: 'paw',
  helped: 'tick',
} satisfies Record<PinVariant, GlyphName>;

/** Every pin is drawn on the same square canvas, with its tip at the same point. */
export const PIN_CANVAS = { size: 72, tipX: 36, tipY: 60 };

const TIP_HEIGHT = 6;

/** The square of `PIN_CANVAS` that holds the pin. A map marker's whole image takes taps. */
export function getPinFrame(variant: PinVariant) {
  return variant === 'emergency' ? { x: 4, y: 1, size: 64 } : { x: 14, y: 18, size: 44 };
}

/** Draws the pin's shapes in the coordinates of `PIN_CANVAS`. */
export function drawPinShapes(variant: PinVariant): string {
  const { tipX, tipY } = PIN_CANVAS;
  const isEmergency = variant === 'emergency';
  const radius = isEmergency ? 21 : 17;
  const centerY = tipY - TIP_HEIGHT - radius;
  const center = `cx="${tipX}" cy="${centerY}"`;
  const { fill } = lightTheme.tones[variant];

  const halo = isEmergency ? `<circle ${center} r="32" fill="${fill}" opacity="0.22"/>` : '';
  const silhouette = `<circle ${center} r="${radius}"/><path d="M${tipX} ${tipY}l-8 -9h16z"/>`;
  const glyph = drawGlyph(PIN_GLYPHS[variant], {
    centerX: tipX,
    centerY,
    size: radius,
    color: WHITE,
  });

  return `${halo}
    <g opacity="0.12" stroke="#000" stroke-width="1.5" transform="translate(0 1)">${silhouette}</g>
    <g fill="${WHITE}">${silhouette}</g>
    <circle ${center} r="${radius - 3}" fill="${fill}"/>
    ${glyph}`;
}

export function drawPin(variant: PinVariant): string {
  return wrapInSvg(PIN_CANVAS.size, drawPinShapes(variant));
}
