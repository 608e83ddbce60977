import type { Route } from './http/route.js';
import { deviceRoutes } from './modules/devices/devices.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { cityRoutes } from './modules/cities/cities.routes.js';
import { hotlineRoutes } from './modules/hotlines/hotlines.routes.js';
import { placeRoutes } from './modules/places/places.routes.js';

export const routes: readonly Route[] = [
  ...deviceRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...cityRoutes,
  ...hotlineRoutes,
  ...placeRoutes,
];
