import { useEffect, useReducer } from 'react';
import { createPortal } from 'react-dom';
import type { TrailLineProps } from '@/adapters';
import { useTheme } from '@/theme';
import { useMap } from './map-context';

export function TrailLine({ coordinates }: TrailLineProps) {
  const map = useMap();
  const { tones } = useTheme();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => map.on('move', redraw).unsubscribe, [map]);

  const points = coordinates.map((coordinate) => map.project(coordinate));
  return createPortal(
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      <polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={tones.lost_pet.text}
        strokeWidth={2.5}
        strokeDasharray="3 7"
        strokeLinecap="round"
      />
    </svg>,
    map.getCanvasContainer(),
  );
}
