import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyTag, NeedTag, StatusTag } from '@/components/cards';
import { Photo, Text, Touchable } from '@/components/ui';
import { useServerTime } from '@/hooks/useServerTime';
import type { ReportCard } from '@/types/api.types';
import { formatAge } from '@/utils/format';

/** What a user needs to decide whether `report` shows the animal in front of them. */
export function ReportComparison({ report }: { report: ReportCard }) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const now = useServerTime();
  const { photos, owner } = report;

  return (
    <View className="gap-2">
      <View className="h-48 flex-row gap-2">
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={t('nearby.openPhoto', { number: index + 1 })}
            onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
            className="flex-1 rounded-card"
          >
            <Photo source={photo} label={null} className="flex-1" />
          </Touchable>
        ))}
      </View>
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        {report.is_emergency && <EmergencyTag />}
        <NeedTag need={report.need} />
        {report.status !== 'open' && <StatusTag status={report.status} />}
      </View>
      <Text variant="subheading">{report.description}</Text>
      <Text variant="caption" tone="muted">
        {t('nearby.reportedBy', {
          name: owner.first_name,
          age: formatAge(report.observed_at, now),
        })}
      </Text>
    </View>
  );
}
