import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiddenStatusCard } from '@/components/detail/HiddenStatusCard';
import { StatusCard } from '@/components/detail/StatusCard';
import { Countdown, Tag } from '@/components/ui';
import { useUnexpiredItems } from '@/hooks/map/useUnexpiredItems';
import type { HelpClaim, ReportCard } from '@/types/api.types';

interface ReportStatusCardProps {
  report: ReportCard;
  ownClaim: HelpClaim | undefined;
}

/** Renders nothing for an open report. */
export function ReportStatusCard({ report, ownClaim }: ReportStatusCardProps) {
  const { t } = useTranslation('report');
  if (report.status === 'open') return null;
  if (report.status === 'hidden') return <HiddenStatusCard />;
  if (report.helped_at !== null) return <HelpedStatusCard report={report} ownClaim={ownClaim} />;

  const isWithdrawn = report.status === 'withdrawn';
  return (
    <StatusCard
      icon={isWithdrawn ? 'arrow-undo' : 'moon'}
      tone="neutral"
      title={t(isWithdrawn ? 'status.withdrawnTitle' : 'status.idleTitle')}
      message={t('status.deletion')}
    />
  );
}

function HelpedStatusCard({ report, ownClaim }: ReportStatusCardProps) {
  const { t } = useTranslation('report');
  const [unexpiredReport] = useUnexpiredItems(useMemo(() => [report], [report]));
  const endsAt = report.status === 'helped' ? unexpiredReport?.expires_at : null;
  const isHelper = ownClaim?.state === 'approved';

  function getTitle(): string {
    if (isHelper) return t('status.helpedByYou');
    if (!report.helper) return t('status.helped');
    return t('status.helpedBy', { name: report.helper.first_name });
  }

  const message = endsAt ? undefined : t('status.deletion');
  return (
    <StatusCard icon="checkmark" tone="helped" title={getTitle()} message={message}>
      {report.helped_at && endsAt && (
        <Countdown
          variant="caption"
          startsAt={report.helped_at}
          endsAt={endsAt}
          formatSentence={(time) => t('status.countdown', { time })}
        />
      )}
      {isHelper && (
        <View className="mt-1.5 flex-row">
          <Tag
            isSolid
            tone="primary"
            icon="star"
            label={t('points', { points: ownClaim.points })}
          />
        </View>
      )}
    </StatusCard>
  );
}
