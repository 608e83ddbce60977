import type { Language } from '../../http/common.schemas.js';
import type { NotificationEvent } from './notification-events.js';
import type { PushMessage } from './notifications.schemas.js';
import { en } from './texts/en.js';
import { es } from './texts/es.js';
import type { NotificationTexts } from './texts/notification-texts.types.js';
import { tr } from './texts/tr.js';

const TEXTS_BY_LANGUAGE: Record<Language, NotificationTexts> = { en, es, tr };
const MAX_EXCERPT_CODE_POINTS = 140;

const graphemeSegmenter = new Intl.Segmenter();

/** Cuts between graphemes, so that an emoji sequence or an accented letter is never split. */
export function createExcerpt(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_EXCERPT_CODE_POINTS) return text;
  const limitIndex = codePoints.slice(0, MAX_EXCERPT_CODE_POINTS - 1).join('').length;
  const endIndex = graphemeSegmenter.segment(text).containing(limitIndex)?.index;
  return `${text.slice(0, endIndex).trimEnd()}…`;
}

export function createMessage(event: NotificationEvent, language: Language): PushMessage {
  // A value is NULL for the types that do not use it, and `text` also for an item off the map.
  const [title, body] = TEXTS_BY_LANGUAGE[language][event.type]({
    actorName: event.actor_name ?? '',
    petName: event.pet_name ?? '',
    need: event.need ?? 'health',
    excerpt: createExcerpt(event.text ?? ''),
  });
  const { id, type, subject_type, subject_id } = event;
  return { id, type, subject_type, subject_id, title, body };
}
