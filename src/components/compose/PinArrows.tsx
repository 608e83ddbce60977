import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SegmentedControl } from '@/components/ui';
import type { Coordinate } from '@/types/geo.types';
import { announceMessage } from '@/utils/feedback';
import { formatDistance } from '@/utils/format';
import { offsetCoordinate } from '@/utils/geo';

const STEP_LENGTHS_METERS = [10, 100, 1000];
const DIRECTIONS = [
  { name: 'west', icon: 'arrow-back', north: 0, east: -1 },
  { name: 'north', icon: 'arrow-up', north: 1, east: 0 },
  { name: 'south', icon: 'arrow-down', north: -1, east: 0 },
  { name: 'east', icon: 'arrow-forward', north: 0, east: 1 },
] as const;

interface PinArrowsProps {
  /** The pin, or the point from which the first step places it. */
  origin: Coordinate;
  onMove: (position: Coordinate) => void;
}

/** Moves the pin in steps, for a screen reader or for a correction too small to tap. */
export function PinArrows({ origin, onMove }: PinArrowsProps) {
  const { t } = useTranslation('compose');
  const [stepMeters, setStepMeters] = useState(10);
  const distance = formatDistance(stepMeters);

  function movePin({ name, north, east }: (typeof DIRECTIONS)[number]): void {
    onMove(offsetCoordinate(origin, north * stepMeters, east * stepMeters));
    const direction = t(`location.arrows.${name}`);
    announceMessage(t('location.arrows.moved', { distance, direction }));
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {DIRECTIONS.map((direction) => (
          <IconButton
            key={direction.name}
            icon={direction.icon}
            label={t('location.arrows.move', {
              distance,
              direction: t(`location.arrows.${direction.name}`),
            })}
            onPress={() => movePin(direction)}
            className="grow rounded-control"
          />
        ))}
      </View>
      <SegmentedControl
        label={t('location.arrows.step')}
        options={STEP_LENGTHS_METERS.map((value) => ({ value, label: formatDistance(value) }))}
        value={stepMeters}
        onValueChange={setStepMeters}
      />
    </View>
  );
}
