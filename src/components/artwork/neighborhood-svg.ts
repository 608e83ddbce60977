import type { PinVariant } from '@/adapters';
import { WHITE, type Theme } from '@/theme/tokens';

import { drawPinShapes, PIN_CANVAS } from './pin-svg';

/** Side of the square that the drawings centre on. Streets and water extend past it. */
export const NEIGHBORHOOD_SIZE = 320;

const STREET_OFFSETS = Array.from({ length: 31 }, (_, index) => index * 34 - 350);

export function drawStreets(color: string): string {
  const grid = STREET_OFFSETS.map((offset) => `M${offset} -350v1020M-350 ${offset * 0.8}h1020`);
  return `
    <g fill="none" stroke="${color}" stroke-linecap="round">
      <path d="${grid.join('')}" stroke-width="2.5" transform="rotate(-9 160 160)"/>
      <path d="M-250 -10L600 250M215 -200L255 500" stroke-width="8"/>
    </g>`;
}

function placePin(variant: PinVariant, x: number, y: number): string {
  const transform = `translate(${x - PIN_CANVAS.tipX} ${y - PIN_CANVAS.tipY})`;
  return `<g transform="${transform}">${drawPinShapes(variant)}</g>`;
}

/** Draws an invented neighbourhood with the user's position, an alert radius and three pins. */
export function drawNeighborhood({ map, colors }: Theme): string {
  return `
    ${drawStreets(map.road)}
    <path d="M104 196l112-20 18 104-30 120h-64l-8-118z" fill="${map.park}" stroke="${map.road}" stroke-width="5" stroke-linejoin="round"/>
    <path d="M120 246c30-22 56 14 104-18M168 186c-14 40 20 70 4 150" fill="none" stroke="${map.road}" stroke-width="3"/>
    <path d="M52 44l33-5 4 27-33 5z" fill="${map.park}"/>
    <path d="M-350 230H10c50 0 92 10 98 56s-20 60-10 120v200h-448z" fill="${map.water}" stroke="${map.road}" stroke-width="7"/>
    <circle cx="160" cy="160" r="122" fill="${colors.accent}" fill-opacity="0.13" stroke="${colors.accent}" stroke-width="2" stroke-dasharray="6 5"/>
    <circle cx="160" cy="160" r="20" fill="${map.position}" opacity="0.2"/>
    <circle cx="160" cy="160" r="7" fill="${map.position}" stroke="${WHITE}" stroke-width="3"/>
    ${placePin('food_water', 92, 152)}
    ${placePin('adoption', 180, 256)}
    ${placePin('emergency', 214, 134)}`;
}
