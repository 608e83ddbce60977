import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportCard } from '@/components/cards';
import { Icon, Text } from '@/components/ui';
import { DUPLICATE_RADIUS_METERS, useNearbyReports } from '@/hooks/compose/useNearbyReports';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Coordinate } from '@/types/geo.types';
import { formatDistance } from '@/utils/format';

/** Lists the open reports around a new report's pin. Renders nothing when there are none. */
export function NearbyReports({ center }: { center: Coordinate }) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const nearbyReports = useNearbyReports(center);
  const count = nearbyReports.length;
  const message = t('nearby.message', { count, distance: formatDistance(DUPLICATE_RADIUS_METERS) });
  useAnnouncement(count > 0 ? `${t('nearby.title')} ${message}` : undefined);
  if (count === 0) return null;

  return (
    <View className="gap-2 rounded-card bg-warning-soft p-2">
      <View className="gap-0.5 px-1.5 pt-1">
        <View className="flex-row items-center gap-1.5">
          <Icon name="copy" size={16} tone="warning" />
          <Text role="heading" variant="subheading">
            {t('nearby.title')}
          </Text>
        </View>
        <Text variant="caption">{message}</Text>
      </View>
      {nearbyReports.map(({ report, distanceMeters }) => (
        <ReportCard
          key={report.id}
          report={report}
          distanceMeters={distanceMeters}
          onPress={() => navigation.navigate('AddToReport', { reportId: report.id })}
        />
      ))}
    </View>
  );
}
