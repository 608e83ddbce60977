import type { NotificationTexts } from './notification-texts.types.js';

const NEARBY_TITLES = {
  health: 'An animal nearby needs medical care',
  food_water: 'An animal nearby needs food or water',
  adoption: 'An animal nearby needs a home',
};

export const en: NotificationTexts = {
  report_nearby: ({ need, excerpt }) => [NEARBY_TITLES[need], excerpt],
  emergency_nearby: ({ excerpt }) => ['Emergency nearby', excerpt],
  lost_pet_nearby: ({ petName, excerpt }) => [`Have you seen ${petName}?`, excerpt],
  note_added: ({ actorName, excerpt }) => [`${actorName} added a note`, excerpt],
  responder_added: ({ actorName, excerpt }) => [
    `${actorName} is on the way`,
    `Your report: ${excerpt}`,
  ],
  claim_requested: ({ actorName }) => [
    `${actorName} says they helped`,
    'Open your report to confirm or reject it within 48 hours.',
  ],
  claim_verified: ({ actorName }) => [
    `${actorName} helped the animal you reported`,
    'Their help was checked with a photo on the spot.',
  ],
  claim_approved: ({ actorName }) => [
    'Your help was confirmed',
    `${actorName} confirmed that you helped. Thank you!`,
  ],
  claim_rejected: ({ actorName }) => [
    'Your help was not confirmed',
    `${actorName} could not confirm that the animal was helped.`,
  ],
  claim_cancelled: () => [
    'Your request was cancelled',
    'The report is no longer open. Thank you for stepping in.',
  ],
  report_reopened: ({ excerpt }) => ['This animal still needs help', excerpt],
  sighting_added: ({ actorName, petName, excerpt }) => [`${actorName} saw ${petName}`, excerpt],
  lost_pet_found: ({ petName }) => [
    `${petName} is back home!`,
    'Thank you for reporting your sighting.',
  ],
  lost_pet_closed: ({ petName }) => [
    `The search for ${petName} has ended`,
    'Thank you for reporting your sighting.',
  ],
  flag_created: () => ['New abuse report', 'Please review it within 24 hours.'],
  flag_due: () => ['An abuse report is due soon', 'It is close to its 24-hour deadline.'],
  content_hidden: () => [
    'Something you posted was hidden',
    'A moderator found that it breaks the community rules.',
  ],
};
