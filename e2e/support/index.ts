export { expect } from '@playwright/test';
export { offsetCoordinate } from '@/utils/geo';
export { DEMO_POSITION } from '../../dev/fakes/fake-device';
export { test } from './fixtures';
export type { Phone } from './phone';
export { scene, t } from './scenes';
export type { TestUser } from './test-user';
