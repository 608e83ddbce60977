export { expect } from '@playwright/test';
export { offsetCoordinate } from '@/utils/geo';
export { DEMO_POSITION } from '../../dev/fakes/fake-device';
export { test } from './fixtures';
export type { Phone } from './phone';
export { scene } from './scenes';
export { t } from './translation';
export type { TestUser } from './test-user';
