import { LAT_ALIASES, LNG_ALIASES } from '../columns.js';

export const PLACE_ALIASES = {
  name: ['name'],
  lat: LAT_ALIASES,
  lng: LNG_ALIASES,
  kind: ['kind'],
  amenity: ['amenity'],
  phone: ['phone', 'contact:phone', 'telephone', 'tel', 'phone_number', 'mobile', 'contact:mobile'],
  address: ['address', 'addr:full'],
  street: ['addr:street', 'street'],
  house_number: ['addr:housenumber', 'house_number'],
  city: ['addr:city', 'city'],
  country: ['addr:country', 'country_code', 'country'],
  opening_hours: ['opening_hours', 'hours'],
  osm_id: ['osm_id', '@id'],
  osm_type: ['osm_type', '@type', 'element_type'],
  id: ['id'],
};

export type PlaceField = keyof typeof PLACE_ALIASES;
