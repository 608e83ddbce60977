import { View } from 'react-native';

import { EmergencyTag, NeedTag, StatusTag } from '@/components/cards';
import { DetailFacts } from '@/components/detail/DetailFacts';
import { Text } from '@/components/ui';
import type { ReportCard } from '@/types/api.types';
import { countCharacters } from '@/utils/text';

/** A longer description is set as a paragraph. */
const MAX_HEADLINE_CHARACTERS = 140;

export function ReportSummary({ report }: { report: ReportCard }) {
  const isHeadline = countCharacters(report.description) <= MAX_HEADLINE_CHARACTERS;
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-start justify-between gap-1.5">
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {report.is_emergency && report.status === 'open' && <EmergencyTag />}
          <NeedTag need={report.need} />
        </View>
        <StatusTag status={report.status} />
      </View>
      <Text selectable role="heading" variant={isHeadline ? 'heading' : 'large'}>
        {report.description}
      </Text>
      <DetailFacts item={report} />
    </View>
  );
}
