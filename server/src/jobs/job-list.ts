import { purgeExpiredCredentialsJob } from '../modules/auth/auth.jobs.js';
import { deleteMediaFilesJob, purgeUnattachedPhotosJob } from '../modules/media/media.jobs.js';
import { purgeRateLimitsJob } from '../modules/rate-limits/rate-limits.jobs.js';
import type { Job, PeriodicJob } from './job.js';
import { purgeExhaustedJobsJob } from './queue-maintenance.js';

export const jobs: readonly Job[] = [];

export const periodicJobs: readonly PeriodicJob[] = [
  purgeExpiredCredentialsJob,
  purgeRateLimitsJob,
  purgeExhaustedJobsJob,
  purgeUnattachedPhotosJob,
  deleteMediaFilesJob,
];
