import { View } from 'react-native';

import { BadgeMedallion } from '@/components/artwork/BadgeMedallion';
import type { BadgeCode } from '@/types/api.types';

/** Decorative: the entry's spoken label names the badges. */
export function BadgeStrip({ badges }: { badges: BadgeCode[] }) {
  return (
    <View className="flex-row gap-1">
      {badges.map((code) => (
        <BadgeMedallion key={code} code={code} size={22} />
      ))}
    </View>
  );
}
