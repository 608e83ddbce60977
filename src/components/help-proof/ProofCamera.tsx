import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { Button, ErrorBanner, Text } from '@/components/ui';
import { useCaptureBlocker, type CaptureBlocker } from '@/hooks/help-proof/useCaptureBlocker';
import type { ClaimMutation } from '@/hooks/help-proof/useHelpClaim';
import { useProofCamera } from '@/hooks/help-proof/useProofCamera';
import { useUnsentProof } from '@/hooks/help-proof/useUnsentProof';
import type { HelpClaim, ReportCard } from '@/types/api.types';
import { isProofVerified, type HelpProof } from '@/utils/help-proof';

import { BlockerPanel } from './BlockerPanel';
import { CameraLayout } from './CameraLayout';
import { CapturePanel } from './CapturePanel';
import { ConfirmationRequest } from './ConfirmationRequest';
import { PanelHeading } from './PanelHeading';
import { ProofChecks } from './ProofChecks';

type ProofStep =
  | { name: 'capture' | 'checking' | 'sending' | 'skipped' }
  | { name: 'unsent' | 'failed'; proof: HelpProof }
  | { name: 'blocked'; blocker: CaptureBlocker };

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

  function getStep(): ProofStep {
    if (camera.isChecking) return { name: 'checking' };
    if (proof && isProofVerified(proof)) {
      return claimMutation.isError ? { name: 'unsent', proof } : { name: 'sending' };
    }
    if (blocker) return { name: 'blocked', blocker };
    if (proof) return { name: 'failed', proof };
    return { name: isSkipped ? 'skipped' : 'capture' };
  }

  const step = getStep();
  const isVerified = step.name === 'sending' || step.name === 'unsent';
  useUnsentProof({ isVerified, error: claimMutation.error }, sendVerifiedClaim);
  const hasCamera = isCameraAllowed && cameraState !== 'failed';
  return (
    <CameraLayout
      camera={hasCamera ? <CameraView {...camera.cameraProps} /> : null}
      step={step.name}
      isAiming={step.name === 'capture'}
    >
      {(step.name === 'capture' || step.name === 'checking' || step.name === 'sending') && (
        <CapturePanel
          step={step.name}
          isCameraReady={cameraState === 'ready'}
          onTakePhoto={camera.takePhoto}
          onSkip={() => setIsSkipped(true)}
        />
      )}
      {step.name === 'unsent' && (
        <>
          <ProofChecks title={t('unsent.title')} proof={step.proof} />
          <ErrorBanner error={claimMutation.error} />
          <Button icon="refresh" label={t('common:actions.retry')} onPress={sendVerifiedClaim} />
          <Text variant="caption" tone="muted" className="text-center">
            {t('unsent.hint')}
          </Text>
        </>
      )}
      {step.name === 'blocked' && <BlockerPanel blocker={step.blocker} {...requestProps} />}
      {step.name === 'failed' && (
        <>
          <ProofChecks title={t('failed.title')} proof={step.proof} />
          <ConfirmationRequest
            {...requestProps}
            photoAction={{ label: t('failed.retake'), icon: 'camera', onPress: returnToCapture }}
          />
        </>
      )}
      {step.name === 'skipped' && (
        <>
          <PanelHeading
            title={t('skipped.title', { name: ownerName })}
            message={t('skipped.message')}
          />
          <ConfirmationRequest
            {...requestProps}
            isRequestPreferred
            photoAction={{
              label: t('skipped.takePhoto'),
              icon: 'camera',
              onPress: returnToCapture,
            }}
          />
        </>
      )}
    </CameraLayout>
  );
}
