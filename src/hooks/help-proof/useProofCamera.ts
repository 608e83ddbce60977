import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAdapters, type CameraViewHandle } from '@/adapters';
import { collectHelpProof } from '@/services/help-proof.service';
import type { Coordinate } from '@/types/geo.types';
import { playHaptic } from '@/utils/feedback';
import { isProofVerified } from '@/utils/help-proof';

/** Takes and checks a photo. `onVerified` is not called once the screen has been closed. */
export function useProofCamera(target: Coordinate, onVerified: () => void) {
  const adapters = useAdapters();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const check = useMutation({
    async mutationFn() {
      if (!cameraRef.current) throw new Error('CameraView is not mounted');
      return collectHelpProof(adapters, await cameraRef.current.takePhoto(), target);
    },
  });

  function takePhoto(): void {
    playHaptic('selection');
    check.mutate(undefined, {
      onSuccess: (proof) => (isProofVerified(proof) ? onVerified() : playHaptic('refusal')),
      onError: () => setCameraState('failed'),
    });
  }

  return {
    cameraState,
    cameraProps: {
      ref: cameraRef,
      onReady: () => setCameraState('ready'),
      onError: () => setCameraState('failed'),
    },
    restartCamera: () => setCameraState('starting'),
    takePhoto,
    isChecking: check.isPending,
    proof: check.data,
    clearProof: check.reset,
  };
}
