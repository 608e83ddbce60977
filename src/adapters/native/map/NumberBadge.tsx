import { StyleSheet, Text, View } from 'react-native';
import { fontFamilies, typeScale, useTheme, WHITE } from '@/theme';
import type { NumberMarkerProps } from '../../map.types';

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** The content of a cluster or trail marker. It grows with the system text size. */
export function NumberBadge({ variant, value }: Pick<NumberMarkerProps, 'variant' | 'value'>) {
  const { map, tones } = useTheme();
  const isTrail = variant === 'trail';
  const hasEmergency = variant === 'emergency_cluster';
  const color = isTrail ? tones.lost_pet.fill : WHITE;
  const clusterColor = hasEmergency ? tones.emergency.fill : map.cluster;
  const colorStyle = { backgroundColor: isTrail ? WHITE : clusterColor, borderColor: color };
  // A flattened view would give the marker two children, the background and the text.
  return (
    <View
      collapsable={false}
      style={[styles.badge, isTrail ? styles.trail : styles.cluster, colorStyle]}
    >
      <Text style={[styles.text, { color }]}>
        {hasEmergency && '! '}
        {abbreviateCount(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
  cluster: { minWidth: 44, minHeight: 44, paddingHorizontal: 6, borderWidth: 3 },
  trail: { minWidth: 28, minHeight: 28, paddingHorizontal: 4, borderWidth: 2 },
  text: { ...typeScale.caption, fontFamily: fontFamilies.bold },
});
