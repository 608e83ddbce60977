import { useTranslation } from 'react-i18next';

import type { CaptureBlocker } from '@/hooks/help-proof/useCaptureBlocker';
import { formatDistance } from '@/utils/format';
import { MAX_PROOF_DISTANCE_METERS } from '@/utils/help-proof';

import { ConfirmationRequest, type ConfirmationRequestProps } from './ConfirmationRequest';
import { PanelHeading } from './PanelHeading';

const REMEDY_BUTTONS = {
  allow: { labelKey: 'blockers.allow', icon: 'checkmark' },
  settings: { labelKey: 'common:actions.openSettings', icon: 'settings-outline' },
  retry: { labelKey: 'common:actions.retry', icon: 'refresh' },
} as const;

interface BlockerPanelProps extends Omit<ConfirmationRequestProps, 'photoAction'> {
  blocker: CaptureBlocker;
}

export function BlockerPanel({ blocker, ...requestProps }: BlockerPanelProps) {
  const { t } = useTranslation(['helpProof', 'common']);
  const { labelKey, icon } = REMEDY_BUTTONS[blocker.remedy];
  const distance = formatDistance(MAX_PROOF_DISTANCE_METERS);
  return (
    <>
      <PanelHeading
        title={t(`blockers.${blocker.reason}.title`)}
        message={t(`blockers.${blocker.reason}.message`, { distance })}
      />
      <ConfirmationRequest
        {...requestProps}
        photoAction={{ label: t(labelKey), icon, onPress: blocker.runRemedy }}
      />
    </>
  );
}
