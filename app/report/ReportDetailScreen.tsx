import { useTranslation } from 'react-i18next';

import { DetailFallback } from '@/components/detail/DetailFallback';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { EmergencyHotline } from '@/components/report/EmergencyHotline';
import { NoteSection } from '@/components/report/NoteSection';
import { OwnClaimBanner } from '@/components/report/OwnClaimBanner';
import { OwnerActionBar } from '@/components/report/OwnerActionBar';
import { PendingClaimCard } from '@/components/report/PendingClaimCard';
import { ReportMapSection } from '@/components/report/ReportMapSection';
import { ReportStatusCard } from '@/components/report/ReportStatusCard';
import { ReportSummary } from '@/components/report/ReportSummary';
import { RespondersCard } from '@/components/report/RespondersCard';
import { VolunteerActionBar } from '@/components/report/VolunteerActionBar';
import { StaleDataBanner } from '@/components/ui';
import { useDetailState } from '@/hooks/detail/useDetailState';
import { useLiveItem } from '@/hooks/detail/useLiveItem';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useReport } from '@/hooks/useReport';
import { useSafetyActions } from '@/hooks/useSafetyActions';
import { queryKeys } from '@/services/query-keys';
import type { SheetAction } from '@/stores/overlay.store';
import { useUserId } from '@/stores/session.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { canClaimHelp, canReopenReport, findOwnClaim } from '@/utils/report-rules';

export function ReportDetailScreen({ navigation, route }: RootScreenProps<'ReportDetail'>) {
  const { t } = useTranslation(['report', 'common']);
  const { reportId } = route.params;
  const userId = useUserId();
  const createSafetyActions = useSafetyActions();
  const openDirections = useOpenDirections();
  const state = useDetailState('report', reportId, useReport(reportId));
  const { card: report, details, error, isGone } = state;
  const streamPath = isGone ? null : `/reports/${encodeURIComponent(reportId)}/stream`;
  const refetchReport = useLiveItem(streamPath, queryKeys.report(reportId));

  if (!report) return <DetailFallback namespace="report" state={state} onRetry={refetchReport} />;

  const isOwner = report.owner.id === userId;
  const isOpen = report.status === 'open';
  const ownClaim = findOwnClaim(details, userId);
  const pendingClaims = isOwner ? details?.claims.filter((claim) => claim.state === 'pending') : [];
  const directionsAction: SheetAction = {
    label: t('common:actions.directions'),
    icon: 'navigate-outline',
    onPress: () => openDirections(report),
  };
  const safetyActions = createSafetyActions({
    author: report.owner,
    content: { type: 'report', id: reportId },
    onBlocked: navigation.goBack,
  });
  const menu = isOwner
    ? { title: t('title'), actions: [directionsAction] }
    : { title: t('byline', { name: report.owner.first_name }), actions: safetyActions };
  const footer = isOwner ? (
    (isOpen || canReopenReport(report)) && <OwnerActionBar report={report} />
  ) : (
    <VolunteerActionBar report={report} canClaim={canClaimHelp(report, ownClaim)} />
  );

  return (
    <DetailLayout
      key={reportId}
      title={t('title')}
      photos={report.photos}
      menu={menu}
      footer={footer}
    >
      <StaleDataBanner error={error} onRetry={refetchReport} />
      <ReportSummary report={report} />
      {isOpen && report.is_emergency && (
        <EmergencyHotline hotline={details?.hotline} hasLoadFailed={Boolean(error)} />
      )}
      <ReportStatusCard report={report} ownClaim={ownClaim} />
      {ownClaim && <OwnClaimBanner report={report} claim={ownClaim} />}
      {pendingClaims?.map(
        (claim) =>
          claim.helper && <PendingClaimCard key={claim.id} claim={claim} helper={claim.helper} />,
      )}
      {isOpen && <RespondersCard report={report} />}
      <NoteSection report={report} details={details} />
      <ReportMapSection report={report} />
    </DetailLayout>
  );
}
