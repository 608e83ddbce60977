import type { ExpressionSpecification, StyleSpecification } from 'maplibre-gl';
import type { Theme } from '@/theme';

export const STREET_DATA_URL = '/montevideo-centre.geojson';

function matchLayer(layer: string): ExpressionSpecification {
  return ['==', ['get', 'layer'], layer];
}

function selectRoadWidth(major: number, minor: number): ExpressionSpecification {
  return ['match', ['get', 'class'], ['trunk', 'primary', 'secondary'], major, minor];
}

export function createStreetStyle({ map: colors }: Theme): StyleSpecification {
  const areaLayers = (['water', 'park'] as const).map((layer) => ({
    id: layer,
    type: 'fill' as const,
    source: 'streets',
    filter: matchLayer(layer),
    paint: { 'fill-color': colors[layer] },
  }));
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { streets: { type: 'geojson', data: STREET_DATA_URL } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...areaLayers,
      {
        id: 'road',
        type: 'line',
        source: 'streets',
        filter: matchLayer('road'),
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': colors.road,
          'line-width': [
            'interpolate',
            ['exponential', 1.6],
            ['zoom'],
            11,
            selectRoadWidth(1.4, 0.6),
            17,
            selectRoadWidth(18, 9),
          ],
        },
      },
    ],
  };
}
