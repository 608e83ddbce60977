import { SvgXml } from 'react-native-svg';

import type { PinVariant } from '@/adapters';
import { drawPin, PIN_CANVAS } from './pin-svg';

export function Pin({ variant, size = PIN_CANVAS.size }: { variant: PinVariant; size?: number }) {
  return <SvgXml aria-hidden xml={drawPin(variant)} width={size} height={size} />;
}
