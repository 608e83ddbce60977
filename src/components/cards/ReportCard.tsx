import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/useServerTime';
import type { ReportCard as ReportCardData } from '@/types/api.types';
import { formatAge, formatDistance } from '@/utils/format';

import { SummaryCard } from './SummaryCard';
import { EmergencyTag, NeedTag, StatusTag } from './tags';

interface ReportCardProps {
  report: ReportCardData;
  distanceMeters?: number | null;
  /** Tags an open report too, for lists that mix statuses. */
  showsOpenStatus?: boolean;
  onPress?: () => void;
}

export function ReportCard({ report, distanceMeters, showsOpenStatus, onPress }: ReportCardProps) {
  const { t } = useTranslation();
  const now = useServerTime();
  const { status, need, responders, helper, note_count: noteCount } = report;
  const isOpen = status === 'open';
  const isHelped = status === 'helped';
  const showsStatus = !isOpen || showsOpenStatus;
  const isEmergency = isOpen && report.is_emergency;

  const statusLabel =
    isHelped && report.expires_at
      ? t('card.helpedMinutesLeft', {
          minutes: Math.max(1, Math.round((Date.parse(report.expires_at) - now) / 60_000)),
        })
      : t(`status.${status}`);
  const responderText =
    isOpen && responders.length > 0
      ? t('card.responders', {
          count: responders.length,
          names: responders.map((responder) => responder.first_name).join(', '),
        })
      : undefined;

  return (
    <SummaryCard
      photo={report.photos[0]}
      tags={
        <>
          {isEmergency && <EmergencyTag />}
          {!isHelped && <NeedTag need={need} />}
          {showsStatus && <StatusTag status={status} label={statusLabel} />}
        </>
      }
      tagLabels={[isEmergency && t('emergency'), t(`need.${need}`), showsStatus && statusLabel]}
      title={report.description}
      details={[
        typeof distanceMeters === 'number' && formatDistance(distanceMeters),
        helper
          ? t('card.helpedBy', { name: helper.first_name })
          : formatAge(report.observed_at, now),
        noteCount > 0 && t('card.notes', { count: noteCount }),
      ]}
      responderText={responderText}
      onPress={onPress}
    />
  );
}
