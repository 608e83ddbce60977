import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Note } from '@/types/api.types';
import { announceMessage } from '@/utils/feedback';

/** Announces a note that arrives after the first load. `notes` is newest first. */
export function useNewNoteAnnouncement(notes: Note[] | undefined): void {
  const { t } = useTranslation('report');
  const latestTime = useRef<number>(null);

  useEffect(() => {
    if (!notes) return;
    const [note] = notes;
    const noteTime = note ? Date.parse(note.created_at) : 0;
    if (note && latestTime.current !== null && noteTime > latestTime.current) {
      announceMessage(t('notes.announcement', { name: note.author.first_name, body: note.body }));
    }
    latestTime.current = Math.max(noteTime, latestTime.current ?? 0);
  }, [notes, t]);
}
