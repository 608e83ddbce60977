import type { Route } from './http/route.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { blockRoutes } from './modules/blocks/blocks.routes.js';
import { cityRoutes } from './modules/cities/cities.routes.js';
import { claimRoutes } from './modules/claims/claims.routes.js';
import { deviceRoutes } from './modules/devices/devices.routes.js';
import { flagRoutes } from './modules/flags/flags.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { hotlineRoutes } from './modules/hotlines/hotlines.routes.js';
import { lostPetRoutes } from './modules/lost-pets/lost-pets.routes.js';
import { mapRoutes } from './modules/map/map.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { noteRoutes } from './modules/notes/notes.routes.js';
import { notificationRoutes } from './modules/notifications/notifications.routes.js';
import { pageRoutes } from './modules/pages/pages.routes.js';
import { passwordRoutes } from './modules/passwords/passwords.routes.js';
import { placeRoutes } from './modules/places/places.routes.js';
import { pointRoutes } from './modules/points/points.routes.js';
import { reportLifecycleRoutes } from './modules/report-lifecycle/report-lifecycle.routes.js';
import { reportRoutes } from './modules/reports/reports.routes.js';
import { responderRoutes } from './modules/responders/responders.routes.js';
import { sightingRoutes } from './modules/sightings/sightings.routes.js';
import { userRoutes } from './modules/users/users.routes.js';

export const routes: readonly Route[] = [
  ...authRoutes,
  ...blockRoutes,
  ...cityRoutes,
  ...claimRoutes,
  ...deviceRoutes,
  ...flagRoutes,
  ...healthRoutes,
  ...hotlineRoutes,
  ...lostPetRoutes,
  ...mapRoutes,
  ...mediaRoutes,
  ...noteRoutes,
  ...notificationRoutes,
  ...pageRoutes,
  ...passwordRoutes,
  ...placeRoutes,
  ...pointRoutes,
  ...reportLifecycleRoutes,
  ...reportRoutes,
  ...responderRoutes,
  ...sightingRoutes,
  ...userRoutes,
];
