import type { FeatureCollection } from 'geojson';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { fontFamilies, useTheme } from '@/theme';
import type { Coordinate } from '@/types/geo.types';
import { device } from '../preview-device';
import { DomMarker } from './DomMarker';
import { useMap } from './map-context';
import { STREET_DATA_URL } from './street-style';

const MIN_LABEL_ZOOM = 12;

interface District extends Coordinate {
  name: string;
}

async function fetchDistricts(): Promise<District[]> {
  const { features }: FeatureCollection = await (await fetch(STREET_DATA_URL)).json();
  return features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point') return [];
    const [lng = 0, lat = 0] = geometry.coordinates;
    return [{ name: String(properties?.name), lat, lng }];
  });
}

/** DOM labels, because MapLibre's text layers need a glyph server. */
export function DistrictLabels() {
  const map = useMap();
  const { map: colors } = useTheme();
  const [districts, setDistricts] = useState<District[]>([]);
  const [zoom, setZoom] = useState(map.getZoom());
  useEffect(() => void fetchDistricts().then(setDistricts), []);
  useEffect(() => map.on('zoomend', () => setZoom(map.getZoom())).unsubscribe, [map]);

  if (zoom < MIN_LABEL_ZOOM) return null;
  const style = { color: colors.label, font: `10px ${fontFamilies.bold}`, letterSpacing: 1 };
  return districts.map((district) => (
    <DomMarker key={district.name} coordinate={district} zIndex={0}>
      <span style={style}>{district.name.toUpperCase()}</span>
    </DomMarker>
  ));
}

export function UserDot() {
  const position = useStore(device, (state) => state.position);
  const color = useTheme().map.position;
  if (!position) return null;
  const style = {
    width: 17,
    height: 17,
    border: '3px solid white',
    borderRadius: '50%',
    background: color,
    boxShadow: `0 0 0 14px ${color}2e`,
  };
  return (
    <DomMarker coordinate={position} zIndex={0}>
      <div style={style} />
    </DomMarker>
  );
}
