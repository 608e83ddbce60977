import { useEffect, useState } from 'react';

import { subscribeToOutcomes, type SendOutcome } from '@/services/outbox.service';
import { getDraftKey, moveOutboxItemToDraft, submitDraft } from '@/services/submit.service';
import { getDraft } from '@/stores/draft.store';
import type { OutboxContent } from '@/stores/outbox.schemas';
import { findOutboxItem, useOutboxProgressStore } from '@/stores/outbox.store';
import { toApiError } from '@/utils/api-error';

export type SubmissionState =
  | { status: 'sending'; progress: number }
  | { status: 'sent'; id: string | null }
  | { status: 'queued' }
  | { status: 'refused'; errorCode: string };

interface Attempt {
  content: OutboxContent;
  clientUuid: string;
  /** Null until `submitDraft` resolves. */
  outcome: SendOutcome | null;
}

function deriveState(outcome: SendOutcome | null, progress: number): SubmissionState {
  if (!outcome) return { status: 'sending', progress };
  if (outcome.status === 'refused') return { status: 'refused', errorCode: outcome.error.code };
  return outcome;
}

/** Sends a form's draft through the outbox. `submission` is null while the form is shown. */
export function useSubmission() {
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const progress = useOutboxProgressStore((state) => (attempt && state[attempt.clientUuid]) ?? 0);

  // The outbox continues after a `queued` outcome, so each later attempt replaces that outcome.
  useEffect(
    () =>
      subscribeToOutcomes(({ clientUuid }, outcome) =>
        setAttempt((current) =>
          current?.clientUuid === clientUuid && current.outcome ? { ...current, outcome } : current,
        ),
      ),
    [],
  );

  async function submitContent(content: OutboxContent): Promise<void> {
    const key = getDraftKey(content);
    const clientUuid = getDraft(key)?.clientUuid;
    if (!clientUuid) return;
    setAttempt({ content, clientUuid, outcome: null });
    const outcome = await submitDraft(key, content).catch((error): SendOutcome => ({
      status: 'refused',
      error: toApiError(error),
    }));
    setAttempt({ content, clientUuid, outcome });
  }

  async function returnToForm(): Promise<void> {
    const item = attempt && findOutboxItem(attempt.clientUuid);
    if (item) await moveOutboxItemToDraft(item);
    setAttempt(null);
  }

  return {
    submission: attempt && {
      content: attempt.content,
      state: deriveState(attempt.outcome, progress),
      returnToForm: () => void returnToForm(),
    },
    submitContent: (content: OutboxContent) => void submitContent(content),
  };
}

export type Submission = NonNullable<ReturnType<typeof useSubmission>['submission']>;
