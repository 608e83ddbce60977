import type { ImageRequireSource } from 'react-native';
import type { PinVariant } from '../../map.types';

/** Bundled images, because Android clips and flickers when it rasterizes view-based markers. */
export const PIN_IMAGES: Record<PinVariant, ImageRequireSource> = {
  emergency: require('../../../../assets/pins/emergency.png'),
  health: require('../../../../assets/pins/health.png'),
  food_water: require('../../../../assets/pins/food_water.png'),
  adoption: require('../../../../assets/pins/adoption.png'),
  lost_pet: require('../../../../assets/pins/lost_pet.png'),
  helped: require('../../../../assets/pins/helped.png'),
};

/** Every image has this size and tip position, in points. */
export const PIN_SIZE = { width: 72, height: 72 };
export const PIN_TIP = { x: 36, y: 60 };

export function getPinZIndex(variant: PinVariant): number {
  return variant === 'emergency' ? 3 : 2;
}
