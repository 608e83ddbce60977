import { useState } from 'react';

import type { SendOutcome } from '@/services/outbox.service';
import { getDraftKey, moveOutboxItemToDraft, submitDraft } from '@/services/submit.service';
import { getDraft } from '@/stores/draft.store';
import type { OutboxContent, OutboxItem } from '@/stores/outbox.schemas';
import { useOutboxProgressStore, useOutboxStore } from '@/stores/outbox.store';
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

/** The outbox continues after a `queued` outcome, so the state then follows the outbox item. */
function deriveState(
  outcome: SendOutcome | null,
  item: OutboxItem | undefined,
  progress: number,
): SubmissionState {
  if (!outcome) return { status: 'sending', progress };
  if (outcome.status === 'refused') return { status: 'refused', errorCode: outcome.error.code };
  if (outcome.status === 'sent') return outcome;
  if (!item) return { status: 'sent', id: null };
  if (item.status === 'pending') return outcome;
  return { status: 'refused', errorCode: item.lastErrorCode ?? 'unknown' };
}

/** Sends a form's draft through the outbox. `submission` is null while the form is shown. */
export function useSubmission() {
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const item = useOutboxStore(({ items }) =>
    items.find(({ clientUuid }) => clientUuid === attempt?.clientUuid),
  );
  const progress = useOutboxProgressStore((state) => (attempt && state[attempt.clientUuid]) ?? 0);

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
    if (item) await moveOutboxItemToDraft(item);
    setAttempt(null);
  }

  return {
    submission: attempt && {
      content: attempt.content,
      state: deriveState(attempt.outcome, item, progress),
      returnToForm: () => void returnToForm(),
    },
    submitContent: (content: OutboxContent) => void submitContent(content),
  };
}

export type Submission = NonNullable<ReturnType<typeof useSubmission>['submission']>;
