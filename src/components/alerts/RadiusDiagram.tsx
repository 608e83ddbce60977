import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Pin } from '@/components/artwork/Pin';
import { ALERT_RADII_METERS, type Preferences } from '@/stores/preferences.store';
import { useTheme } from '@/theme';

const DIAMETERS_BY_RADIUS = { 1000: 92, 3000: 176, 5000: 260 };
const PIN_SIZE = 52;

/** Offsets from the centre in points, and the smallest radius whose ring contains each pin. */
const PINS = [
  { variant: 'emergency', x: 27, y: -10, radiusMeters: 1000 },
  { variant: 'health', x: -62, y: -14, radiusMeters: 3000 },
  { variant: 'food_water', x: 48, y: 48, radiusMeters: 3000 },
  { variant: 'adoption', x: -102, y: 42, radiusMeters: 5000 },
  { variant: 'lost_pet', x: 105, y: -24, radiusMeters: 5000 },
] as const;

function isAlerted(pin: (typeof PINS)[number], preferences: Preferences): boolean {
  if (!preferences.alertsOn || pin.radiusMeters > preferences.alertRadiusMeters) return false;
  if (pin.variant === 'lost_pet') return preferences.lostPetAlertsOn;
  return pin.variant === 'emergency' || preferences.alertNeedTypes.includes(pin.variant);
}

function createCircleStyle(diameter: number) {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  } as const;
}

/** An illustration of `preferences`: pins that would cause an alert are opaque. */
export function RadiusDiagram({ preferences }: { preferences: Preferences }) {
  const { colors, tones } = useTheme();
  const maxDiameter = DIAMETERS_BY_RADIUS[5000];
  const diameter = preferences.alertsOn ? DIAMETERS_BY_RADIUS[preferences.alertRadiusMeters] : 0;
  const areaStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(diameter / maxDiameter) }],
  }));

  return (
    <View
      aria-hidden
      className="h-36 items-center justify-center overflow-hidden rounded-card bg-surface"
    >
      <Animated.View
        style={[
          createCircleStyle(maxDiameter),
          { backgroundColor: colors.accent, opacity: 0.22 },
          areaStyle,
        ]}
      />
      {ALERT_RADII_METERS.map((radius) => (
        <View
          key={radius}
          style={[
            createCircleStyle(DIAMETERS_BY_RADIUS[radius]),
            DIAMETERS_BY_RADIUS[radius] === diameter
              ? { borderWidth: 2, borderColor: colors.accent }
              : { borderWidth: 1, borderColor: colors.outline, opacity: 0.35 },
          ]}
        />
      ))}
      <View
        className="h-[18px] w-[18px] rounded-full border-[3px] border-white"
        style={{ backgroundColor: tones.lost_pet.fill }}
      />
      {PINS.map((pin) => (
        <View
          key={pin.variant}
          className="absolute"
          style={{
            opacity: isAlerted(pin, preferences) ? 1 : 0.25,
            transform: [{ translateX: pin.x }, { translateY: pin.y }],
          }}
        >
          <Pin variant={pin.variant} size={PIN_SIZE} />
        </View>
      ))}
    </View>
  );
}
