import { purgeExpiredCredentialsJob } from '../modules/auth/auth.jobs.js';
import { expireClaimsJob } from '../modules/claims/claims.jobs.js';
import { purgeResolvedCasesJob, remindModeratorsJob } from '../modules/flags/flags.jobs.js';
import { deleteMediaFilesJob, purgeUnattachedPhotosJob } from '../modules/media/media.jobs.js';
import {
  alertNearbyUsersJob,
  purgeNotificationsJob,
  pushNotificationJob,
  retryPushJob,
} from '../modules/notifications/notifications.jobs.js';
import { sendResetCodeJob } from '../modules/passwords/passwords.jobs.js';
import { purgeRateLimitsJob } from '../modules/rate-limits/rate-limits.jobs.js';
import { closeReportsJob } from '../modules/report-lifecycle/report-lifecycle.jobs.js';
import { expireRespondersJob } from '../modules/responders/responders.jobs.js';
import {
  deleteFinishedLostPetsJob,
  deleteFinishedReportsJob,
  deleteHiddenNotesAndSightingsJob,
} from '../modules/retention/retention.jobs.js';
import type { Job, PeriodicJob } from './job.js';
import { purgeExhaustedJobsJob } from './queue-maintenance.js';

export const jobs: readonly Job[] = [
  alertNearbyUsersJob,
  pushNotificationJob,
  retryPushJob,
  sendResetCodeJob,
];

export const periodicJobs: readonly PeriodicJob[] = [
  purgeNotificationsJob,
  remindModeratorsJob,
  purgeResolvedCasesJob,
  expireClaimsJob,
  expireRespondersJob,
  closeReportsJob,
  deleteFinishedReportsJob,
  deleteFinishedLostPetsJob,
  deleteHiddenNotesAndSightingsJob,
  purgeExpiredCredentialsJob,
  purgeRateLimitsJob,
  purgeExhaustedJobsJob,
  purgeUnattachedPhotosJob,
  deleteMediaFilesJob,
];
