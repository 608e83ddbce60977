import { z } from 'zod';

/** `type` and `subject_type` are open strings, because a newer server can add values. */
const notificationDataSchema = z.object({
  id: z.string(),
  type: z.string(),
  subject_type: z.string(),
  subject_id: z.string(),
});

export type NotificationReference = z.infer<typeof notificationDataSchema>;

export type NotificationRoute =
  | { name: 'ReportDetail'; params: { reportId: string } }
  | { name: 'LostPetDetail'; params: { lostPetId: string } }
  | { name: 'Moderation' | 'Inbox'; params: undefined };

export function parseNotificationData(data: unknown): NotificationReference | null {
  return notificationDataSchema.safeParse(data).data ?? null;
}

/** The screen that a tap opens. It is the inbox when there is no subject to show. */
export function getNotificationRoute(reference: NotificationReference): NotificationRoute {
  const { type, subject_type, subject_id } = reference;
  if (type === 'content_hidden') return { name: 'Inbox', params: undefined };
  switch (subject_type) {
    case 'report':
      return { name: 'ReportDetail', params: { reportId: subject_id } };
    case 'lost_pet':
      return { name: 'LostPetDetail', params: { lostPetId: subject_id } };
    case 'flag':
      return { name: 'Moderation', params: undefined };
    default:
      return { name: 'Inbox', params: undefined };
  }
}
