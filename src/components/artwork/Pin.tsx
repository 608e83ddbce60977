import { SvgXml } from 'react-native-svg';

import { drawPin, PIN_CANVAS, type PinVariant } from './pin-svg';

export function Pin({ variant, size = PIN_CANVAS.size }: { variant: PinVariant; size?: number }) {
  return <SvgXml aria-hidden xml={drawPin(variant)} width={size} height={size} />;
}
