import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { updateDraft, type Draft, type DraftKey } from '@/stores/draft.store';
import type { Coordinate } from '@/types/geo.types';
import { MAX_FIX_AGE_MS } from '@/utils/help-proof';

/**
 * Places the draft's pin at a new fix, unless `keepsPosition` is set or the user has moved the pin.
 * After that, only `locateDevice` lets a fix move it.
 */
export function useDraftPin(key: DraftKey, position: Draft['position'], keepsPosition: boolean) {
  const { fixState, refreshFix } = useLocationFix();
  const { isGranted } = useLocationPermission();
  const trackedFix = useCurrentPosition();
  const isAwaitingFixRef = useRef(!keepsPosition);
  const [isFixRequested, setIsFixRequested] = useState(!keepsPosition);
  const requestedAtRef = useRef(0);
  const hasPosition = position !== null;

  useEffect(() => {
    if (fixState.status === 'locating') {
      requestedAtRef.current = Date.now();
      return;
    }
    // iOS can answer a request with a cached fix of any age.
    const isRecent =
      fixState.status === 'found' &&
      requestedAtRef.current - fixState.fix.timestamp <= MAX_FIX_AGE_MS;
    // A cold GPS can outlast the timeout, so a later fix from tracking fills an empty position.
    const isTrackedFixNew = trackedFix !== null && trackedFix.timestamp > requestedAtRef.current;
    const lateFix = isTrackedFixNew && !hasPosition ? trackedFix : null;
    const fix = isRecent ? fixState.fix : lateFix;
    if (!fix || !isAwaitingFixRef.current) return;

    isAwaitingFixRef.current = false;
    const { lat, lng, accuracyMeters } = fix;
    void updateDraft(key, { position: { lat, lng, accuracyMeters, isManual: false } });
  }, [fixState, hasPosition, key, trackedFix]);

  // The user can grant the permission in the system settings while the form stays open.
  const retryDeniedFix = useEffectEvent(() => {
    if (fixState.status === 'denied') refreshFix();
  });
  useEffect(() => {
    if (isGranted) retryDeniedFix();
  }, [isGranted]);

  function movePin({ lat, lng }: Coordinate): void {
    isAwaitingFixRef.current = false;
    void updateDraft(key, { position: { lat, lng, isManual: true } });
  }

  function locateDevice(): void {
    isAwaitingFixRef.current = true;
    setIsFixRequested(true);
    refreshFix();
  }

  return { position, fixStatus: fixState.status, isFixRequested, movePin, locateDevice };
}

export type DraftPin = ReturnType<typeof useDraftPin>;
