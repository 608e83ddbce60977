import type { ImageRequireSource } from 'react-native';
import type { PinVariant } from '../../map.types';

/** Each image shows the frame that `getPinFrame` gives. */
export const PIN_IMAGES: Record<PinVariant, ImageRequireSource> = {
  emergency: require('../../../../assets/pins/emergency.png'),
  health: require('../../../../assets/pins/health.png'),
  food_water: require('../../../../assets/pins/food_water.png'),
  adoption: require('../../../../assets/pins/adoption.png'),
  lost_pet: require('../../../../assets/pins/lost_pet.png'),
  helped: require('../../../../assets/pins/helped.png'),
};

export function getPinZIndex(variant: PinVariant): number {
  return variant === 'emergency' ? 3 : 2;
}
