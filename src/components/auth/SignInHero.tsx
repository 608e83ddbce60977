import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/artwork/Logo';
import { drawStreets, NEIGHBORHOOD_SIZE } from '@/components/artwork/neighborhood-svg';
import { Pin } from '@/components/artwork/Pin';
import { SvgBackdrop } from '@/components/artwork/SvgBackdrop';
import { Gradient, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { gradients, WHITE } from '@/theme';

const COMPACT_WINDOW_HEIGHT = 700;

/** The streets fade into this colour, which also fills the status bar. */
const [TOP_COLOR] = gradients.brand;

const PINS = [
  { variant: 'food_water', className: 'absolute left-[4%] top-[16%]' },
  { variant: 'lost_pet', className: 'absolute right-[4%] top-[6%]' },
  { variant: 'health', className: 'absolute bottom-0 left-[7%]' },
  { variant: 'helped', className: 'absolute bottom-1.5 right-[7%]' },
] as const;

/** The artwork above the sign-in sheet, which overlaps its last 28 pt. */
export function SignInHero() {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isLargeText = useIsLargeText();
  const pins = isLargeText ? [] : PINS.slice(0, isCompact ? 2 : PINS.length);

  return (
    <Gradient
      colors={gradients.brand}
      end={{ x: 0, y: 1 }}
      className="pb-7"
      style={{ paddingTop: insets.top }}
    >
      <View className={isCompact ? 'items-center px-4 py-3' : 'items-center px-4 pb-[72px] pt-11'}>
        <SvgBackdrop
          markup={`<g opacity="0.05">${drawStreets(WHITE)}</g>`}
          size={NEIGHBORHOOD_SIZE}
        />
        <Gradient
          colors={[TOP_COLOR, `${TOP_COLOR}00`]}
          end={{ x: 0, y: 1 }}
          className="absolute inset-x-0 top-0 h-2/3"
        />
        {pins.map(({ variant, className }) => (
          <View key={variant} className={className}>
            <Pin variant={variant} />
          </View>
        ))}
        <Logo size={isCompact ? 52 : 76} />
        <Text
          variant={isCompact || isLargeText ? 'heading' : 'display'}
          tone="white"
          className="mt-2 max-w-full text-center"
        >
          {t('common:appName')}
        </Text>
        <Text variant="strong" tone="white" className="max-w-full text-center">
          {t('tagline')}
        </Text>
      </View>
    </Gradient>
  );
}
