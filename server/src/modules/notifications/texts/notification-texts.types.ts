import type { Need } from '../../../http/common.schemas.js';
import type { NotificationType } from '../notifications.schemas.js';

export interface TextValues {
  actorName: string;
  petName: string;
  need: Need;
  /** The start of the note, the sighting's note, or the subject's description. */
  excerpt: string;
}

export type NotificationTexts = Record<
  NotificationType,
  (values: TextValues) => [title: string, body: string]
>;
