import { mapRoutes } from './modules/map/map.routes.js';
import { reportRoutes } from './modules/reports/reports.routes.js';
import { notificationRoutes } from './modules/notifications/notifications.routes.js';
import { blockRoutes } from './modules/blocks/blocks.routes.js';
import { flagRoutes } from './modules/flags/flags.routes.js';
import { pageRoutes } from './modules/pages/pages.routes.js';
import { passwordRoutes } from './modules/passwords/passwords.routes.js';
import { userRoutes } from './modules/users/users.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import type { Route } from './http/route.js';
import { pointRoutes } from './modules/points/points.routes.js';
import { deviceRoutes } from './modules/devices/devices.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { cityRoutes } from './modules/cities/cities.routes.js';
import { hotlineRoutes } from './modules/hotlines/hotlines.routes.js';
import { placeRoutes } from './modules/places/places.routes.js';
import { claimRoutes } from './modules/claims/claims.routes.js';
import { lostPetRoutes } from './modules/lost-pets/lost-pets.routes.js';
import { noteRoutes } from './modules/notes/notes.routes.js';
import { reportLifecycleRoutes } from './modules/report-lifecycle/report-lifecycle.routes.js';
import { responderRoutes } from './modules/responders/responders.routes.js';
import { sightingRoutes } from './modules/sightings/sightings.routes.js';

export const routes: readonly Route[] = [
  ...blockRoutes,
  ...flagRoutes,
  ...pageRoutes,

  ...passwordRoutes,

  ...userRoutes,

  ...authRoutes,

  ...deviceRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...cityRoutes,
  ...hotlineRoutes,
  ...placeRoutes,
  ...pointRoutes,
  ...claimRoutes,
  ...lostPetRoutes,
  ...noteRoutes,
  ...reportLifecycleRoutes,
  ...responderRoutes,
  ...sightingRoutes,
  ...notificationRoutes,
  ...mapRoutes,
  ...reportRoutes,
];
