import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { HelpClaim, ReportCard } from '@/types/api.types';
import { formatDateTime } from '@/utils/format';

const STYLES = {
  pending: { tone: 'warning', icon: 'hourglass' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
  expired: { tone: 'neutral', icon: 'time' },
  cancelled: { tone: 'neutral', icon: 'information-circle' },
} as const;

/** The state of the user's own claim. `ReportStatusCard` shows an approved one. */
export function OwnClaimBanner({ report, claim }: { report: ReportCard; claim: HelpClaim }) {
  const { t } = useTranslation('report');
  const { state } = claim;
  // A reopened report accepts a cancelled claim again, so its cancellation no longer matters.
  if (state === 'approved' || (state === 'cancelled' && report.status === 'open')) return null;

  const values = {
    name: report.owner.first_name,
    date: claim.expires_at ? formatDateTime(claim.expires_at) : '',
  };
  return (
    <Banner
      isAlert
      {...STYLES[state]}
      title={t(`ownClaim.${state}.title`, values)}
      message={t(`ownClaim.${state}.message`, values)}
    />
  );
}
