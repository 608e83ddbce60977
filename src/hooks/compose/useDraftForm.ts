import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { getDraft, updateDraft, useDraft, type Draft, type DraftKey } from '@/stores/draft.store';

import { createInitialContent, hasDraftChanges, type EditedRecord } from './draft-content';
import { useDraftPhotos } from './useDraftPhotos';
import { useDraftPin } from './useDraftPin';

export type DraftValues = Draft['values'];

interface DraftFormOptions<Values extends DraftValues> {
  draftKey: DraftKey;
  schema: z.ZodType<Values, Values>;
  initialValues: Partial<Values>;
  /** Makes the form an edit of this record. */
  record?: EditedRecord;
}

/** The state of a form: text fields, photos and pin, each stored in the draft on every change. */
export function useDraftForm<Values extends DraftValues>({
  draftKey,
  schema,
  initialValues,
  record,
}: DraftFormOptions<Values>) {
  // These are read once, so a refetch of `record` does not reset the form.
  const [initial] = useState(() => createInitialContent(initialValues, record));
  const [isResumed] = useState(() => hasDraftChanges(getDraft(draftKey), initial));
  const draft = useDraft(draftKey) ?? initial;
  const [resumedStep] = useState(draft.step);

  // Also drops the position that an abandoned, otherwise empty draft may hold.
  useEffect(() => {
    if (!isResumed) void updateDraft(draftKey, initial);
  }, [draftKey, initial, isResumed]);

  const fields = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...(isResumed && draft.values) } as DefaultValues<Values>,
  });
  const { subscribe } = fields;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void updateDraft(draftKey, { values: { ...values } }),
      }),
    [draftKey, subscribe],
  );

  const photos = useDraftPhotos(draftKey, draft, record?.photos);
  const keepsPosition = record !== undefined || (isResumed && draft.position !== null);
  const pin = useDraftPin(draftKey, draft.position, keepsPosition);

  return {
    draftKey,
    draft,
    fields,
    photos,
    pin,
    showsResumeNotice: isResumed && draft.step === resumedStep,
    isEdit: record !== undefined,
    hasChanges: () => photos.encodingCount > 0 || hasDraftChanges(getDraft(draftKey), initial),
  };
}

export type DraftForm<Values extends DraftValues> = ReturnType<typeof useDraftForm<Values>>;
