import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { Button, ErrorBanner, Text } from '@/components/ui';
import { useCaptureBlocker, type CaptureBlocker } from '@/hooks/help-proof/useCaptureBlocker';
import type { ClaimMutation } from '@/hooks/help-proof/useHelpClaim';
import { useProofCamera } from '@/hooks/help-proof/useProofCamera';
import type { HelpClaim, ReportCard } from '@/types/api.types';
import { formatDistance } from '@/utils/format';
import { isProofVerified, MAX_PROOF_DISTANCE_METERS } from '@/utils/help-proof';

import { CameraLayout } from './CameraLayout';
import { CapturePanel } from './CapturePanel';
import { ConfirmationRequest } from './ConfirmationRequest';
import { PanelHeading } from './PanelHeading';
import { ProofChecks } from './ProofChecks';

const REMEDY_BUTTONS = {
  allow: { labelKey: 'blockers.allow', icon: 'checkmark' },
  settings: { labelKey: 'common:actions.openSettings', icon: 'settings-outline' },
  retry: { labelKey: 'common:actions.retry', icon: 'refresh' },
} as const;

interface ProofCameraProps {
  report: ReportCard;
  storedClaim: HelpClaim | undefined;
  claimMutation: ClaimMutation;
}

/** Every step of I Helped before its claim has an outcome. */
export function ProofCamera({ report, storedClaim, claimMutation }: ProofCameraProps) {
  const { t } = useTranslation(['helpProof', 'common']);
  const { CameraView } = useAdapters().camera;
  const [isSkipped, setIsSkipped] = useState(false);
  const sendVerifiedClaim = () => claimMutation.mutate('photo_verified');
  const camera = useProofCamera(report, sendVerifiedClaim);
  const { isCameraAllowed, blocker: permissionBlocker } = useCaptureBlocker();
  const { proof, cameraState } = camera;
  const ownerName = report.owner.first_name;
  const requestProps = { ownerName, storedClaim, claimMutation };
  const blocker: CaptureBlocker | undefined =
    cameraState === 'failed'
      ? { reason: 'camera_error', remedy: 'retry', runRemedy: camera.restartCamera }
      : permissionBlocker;

  function returnToCapture(): void {
    setIsSkipped(false);
    camera.clearProof();
    claimMutation.reset();
  }

  function renderCapturePanel(step: 'capture' | 'checking' | 'sending') {
    return (
      <CapturePanel
        step={step}
        isCameraReady={cameraState === 'ready'}
        onTakePhoto={camera.takePhoto}
        onSkip={() => setIsSkipped(true)}
      />
    );
  }

  function renderPanel() {
    if (camera.isChecking) return renderCapturePanel('checking');
    if (proof && isProofVerified(proof)) {
      if (!claimMutation.isError) return renderCapturePanel('sending');
      return (
        <>
          <ProofChecks title={t('unsent.title')} proof={proof} />
          <ErrorBanner error={claimMutation.error} />
          <Button icon="refresh" label={t('common:actions.retry')} onPress={sendVerifiedClaim} />
          <Text variant="caption" tone="muted" className="text-center">
            {t('unsent.hint')}
          </Text>
        </>
      );
    }
    if (blocker) {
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
    if (proof) {
      return (
        <>
          <ProofChecks title={t('failed.title')} proof={proof} />
          <ConfirmationRequest
            {...requestProps}
            photoAction={{ label: t('failed.retake'), icon: 'camera', onPress: returnToCapture }}
          />
        </>
      );
    }
    if (!isSkipped) return renderCapturePanel('capture');
    return (
      <>
        <PanelHeading
          title={t('skipped.title', { name: ownerName })}
          message={t('skipped.message')}
        />
        <ConfirmationRequest
          {...requestProps}
          isRequestPreferred
          photoAction={{ label: t('skipped.takePhoto'), icon: 'camera', onPress: returnToCapture }}
        />
      </>
    );
  }

  const hasCamera = isCameraAllowed && cameraState !== 'failed';
  return (
    <CameraLayout camera={hasCamera ? <CameraView {...camera.cameraProps} /> : null}>
      {renderPanel()}
    </CameraLayout>
  );
}
