import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { DetailMap } from '@/components/detail/DetailMap';
import { DetailHeading } from '@/components/detail/DetailHeading';
import type { ReportCard } from '@/types/api.types';
import { getPinVariant } from '@/utils/map-pins';

export function ReportMapSection({ report }: { report: ReportCard }) {
  const { t } = useTranslation('report');
  const { map } = useAdapters();
  if (!map.isAvailable) return null;

  const { id, kind, lat, lng, need, is_emergency, expires_at } = report;
  const status = report.helped_at === null ? 'open' : 'helped';
  const variant = getPinVariant({ id, kind, lat, lng, need, is_emergency, expires_at, status });
  return (
    <View className="gap-3">
      <DetailHeading title={t('location')} />
      <DetailMap label={t('mapLabel')} coordinates={[report]}>
        <map.PinMarker coordinate={report} variant={variant} label={t('pinLabel')} />
      </DetailMap>
    </View>
  );
}
