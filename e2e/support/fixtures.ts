import { test as baseTest, expect } from '@playwright/test';
import { startApiProcess, type ApiProcess } from './api-process';
import { createPhone, type PhoneOptions } from './open-phone';
import type { Phone } from './phone';
import { TestApi } from './test-api';
import type { TestUser } from './test-user';

export interface TestFixtures {
  api: TestApi;
  phones: Phone[];
  /** Launches the app. A null `user` gives a fresh installation. */
  openPhone: (user: TestUser | null, options?: PhoneOptions) => Promise<Phone>;
  /** Moves the server's clock, runs its due jobs, then moves the clock of every open phone. */
  advanceTime: (milliseconds: number) => Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { apiProcess: ApiProcess }>({
  apiProcess: [
    async ({}, use) => {
      const apiProcess = await startApiProcess();
      await use(apiProcess);
      await apiProcess.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  api: async ({ apiProcess, playwright }, use) => {
    const http = await playwright.request.newContext({ baseURL: apiProcess.url });
    const api = new TestApi(apiProcess.url, http);
    await api.resetData();
    await use(api);
    await http.dispose();
  },

  phones: async ({}, use) => {
    const phones: Phone[] = [];
    await use(phones);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ pageErrors }) => pageErrors.map(({ stack }) => stack))).toEqual([]);
  },

  openPhone: async ({ browser, baseURL, api, phones }, use) => {
    await use(async (user, options = {}) => {
      const phone = await createPhone({ browser, baseURL: baseURL!, api }, user, options);
      phones.push(phone);
      await phone.launchApp();
      return phone;
    });
  },

  advanceTime: async ({ api, phones }, use) => {
    await use(async (milliseconds) => {
      await api.advanceClock(milliseconds);
      await Promise.all(phones.map(({ page }) => page.clock.fastForward(milliseconds)));
    });
  },
});
