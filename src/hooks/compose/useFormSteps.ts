import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { waitForPhotoImports } from '@/services/draft.service';
import { getDraft, updateDraft } from '@/stores/draft.store';
import type { Coordinate } from '@/types/geo.types';
import { playHaptic } from '@/utils/feedback';

import type { DraftForm, DraftValues } from './useDraftForm';

export type StepKind = 'photos' | 'fields' | 'location';

/** Validation and movement between the steps of `form`, whose kinds are `stepKinds` in order. */
export function useFormSteps<Values extends DraftValues>(
  form: DraftForm<Values>,
  stepKinds: StepKind[],
  onSubmit: (payload: Values & Coordinate) => void,
) {
  const { draftKey, draft, fields, photos, isEdit } = form;
  const [invalidKind, setInvalidKind] = useState<StepKind | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);
  // State updates are batched, so a second tap can arrive before `isPreparing` disables the button.
  const isPreparingRef = useRef(false);
  const stepIndex = Math.min(draft.step, stepKinds.length - 1);
  const hasPhoto = photos.items.length + photos.encodingCount > 0;
  const hasFieldError = Object.keys(fields.formState.errors).length > 0;

  function showStep(index: number): void {
    Keyboard.dismiss();
    setInvalidKind(null);
    void updateDraft(draftKey, { step: index });
  }

  function rejectStep(kind: StepKind): void {
    playHaptic('refusal');
    setInvalidKind(kind);
    if (!isEdit) void updateDraft(draftKey, { step: stepKinds.indexOf(kind) });
  }

  /** Resolves to the normalized values, or to null after showing the errors beside the fields. */
  function validateFields(): Promise<Values | null> {
    return new Promise((resolve) => void fields.handleSubmit(resolve, () => resolve(null))());
  }

  async function showNextStep(): Promise<void> {
    const kind = stepKinds[stepIndex];
    if (kind === 'photos' && !hasPhoto) return rejectStep(kind);
    if (kind === 'fields' && !(await validateFields())) return rejectStep(kind);
    showStep(stepIndex + 1);
  }

  async function validateAndSubmit(): Promise<void> {
    await waitForPhotoImports();
    const values = await validateFields();
    // Encoding may have changed the draft since this render.
    const latestDraft = getDraft(draftKey);
    if (!latestDraft) return;
    const { photoNames, keptStorageKeys = [], position } = latestDraft;
    const photoCount = photoNames.length + keptStorageKeys.length;
    if (stepKinds.includes('photos') && photoCount === 0) return rejectStep('photos');
    if (!values) return rejectStep('fields');
    if (!position) return rejectStep('location');
    playHaptic('send');
    onSubmit({ ...values, lat: position.lat, lng: position.lng });
  }

  async function submitForm(): Promise<void> {
    if (isPreparingRef.current) return;
    isPreparingRef.current = true;
    setIsPreparing(true);
    await validateAndSubmit();
    isPreparingRef.current = false;
    setIsPreparing(false);
  }

  function findMissingInput(): StepKind | null {
    if (invalidKind === 'photos' && !hasPhoto) return 'photos';
    // The invalid field may be scrolled out of view.
    if (invalidKind === 'fields' && hasFieldError) return 'fields';
    if (invalidKind === 'location' && !draft.position) return 'location';
    return null;
  }

  return {
    stepIndex,
    isPreparing,
    missingInput: findMissingInput(),
    showPreviousStep: () => showStep(stepIndex - 1),
    showNextStep: () => void showNextStep(),
    submitForm: () => void submitForm(),
  };
}
