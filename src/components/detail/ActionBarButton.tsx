import { useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';

const MIN_WIDTH_FOR_ICONS = 360;

/** One of two buttons in a bottom bar. On a narrow phone it drops its icon, so that both fit a row. */
export function ActionBarButton({ icon, ...props }: ButtonProps) {
  const { width } = useWindowDimensions();
  return <Button icon={width >= MIN_WIDTH_FOR_ICONS ? icon : undefined} {...props} />;
}
