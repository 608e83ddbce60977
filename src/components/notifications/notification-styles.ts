import type { Tone } from '@/theme';
import type { NotificationType } from '@/types/api.types';
import type { IconName } from '@/types/icon.types';

interface NotificationStyle {
  icon: IconName;
  tone: Tone;
}

const STYLES_BY_TYPE: Record<NotificationType, NotificationStyle> = {
  report_nearby: { icon: 'location', tone: 'primary' },
  emergency_nearby: { icon: 'alert', tone: 'emergency' },
  lost_pet_nearby: { icon: 'paw', tone: 'lost_pet' },
  note_added: { icon: 'chatbubble', tone: 'health' },
  responder_added: { icon: 'walk', tone: 'primary' },
  claim_requested: { icon: 'hand-left', tone: 'warning' },
  claim_verified: { icon: 'checkmark', tone: 'helped' },
  claim_approved: { icon: 'star', tone: 'helped' },
  claim_rejected: { icon: 'close', tone: 'neutral' },
  claim_cancelled: { icon: 'remove', tone: 'neutral' },
  report_reopened: { icon: 'refresh', tone: 'warning' },
  sighting_added: { icon: 'eye', tone: 'lost_pet' },
  lost_pet_found: { icon: 'heart', tone: 'helped' },
  lost_pet_closed: { icon: 'paw', tone: 'neutral' },
  flag_created: { icon: 'flag', tone: 'warning' },
  flag_due: { icon: 'time', tone: 'emergency' },
  content_hidden: { icon: 'eye-off', tone: 'neutral' },
};

/** A type that a newer server introduced gets a generic style. */
export function getNotificationStyle(type: NotificationType): NotificationStyle {
  return STYLES_BY_TYPE[type] ?? { icon: 'notifications', tone: 'primary' };
}
