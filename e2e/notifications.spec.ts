import type { PutDeviceRequest } from '@/types/api.types';
import {
  DEMO_POSITION,
  expect,
  offsetCoordinate,
  test,
  type Phone,
  type TestUser,
} from './support';
import { getButton } from './support/compose';
import { fillReport, openAlertPreferences, openInbox } from './support/outbox';

const getPositionAt = (northMeters: number) => offsetCoordinate(DEMO_POSITION, northMeters, 0);

/** Resolves when the server has stored a registration that satisfies `isExpected`. */
function waitForRegistration({ page }: Phone, isExpected: (body: PutDeviceRequest) => unknown) {
  return page.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' &&
      response.ok() &&
      Boolean(isExpected(response.request().postDataJSON())),
    { timeout: 120_000 },
  );
}

const alertTest = test.extend<{
  openAlertedPhone: (user: TestUser, northMeters?: number, locale?: string) => Promise<Phone>;
}>({
  openAlertedPhone: async ({ openPhone }, use) => {
    await use(async (user, northMeters = 0, locale = 'en-UY') => {
      let registration;
      const phone = await openPhone(user, {
        position: getPositionAt(northMeters),
        context: { locale },
        prepare: async (newPhone) =>
          void (registration = waitForRegistration(newPhone, (body) => body.lat)),
      });
      await registration;
      return phone;
    });
  },
});

async function readShownBodies(phone: Phone): Promise<string[]> {
  return (await phone.readDevice()).notifications.map(({ body }) => body);
}

async function readInboxBodies(user: TestUser): Promise<string[]> {
  const { items } = await user.request('get', '/notifications');
  return items.map(({ body }: { body: string }) => body);
}

alertTest(
  'acceptance check 2: a report alerts B at 3 km, but not C at 7 km or its reporter',
  async ({ api, openAlertedPhone }) => {
    const [userA, userB, userC] = [
      await api.createUser(),
      await api.createUser(),
      await api.createUser(),
    ];
    const phoneB = await openAlertedPhone(userB, 3000);
    const phoneC = await openAlertedPhone(userC, 7000);
    const phoneA = await openAlertedPhone(userA);

    await fillReport(phoneA.page, { description: 'Thin dog by the bus stop' });
    await getButton(phoneA.page, 'Send').click();

    await expect.poll(() => readShownBodies(phoneB)).toEqual(['Thin dog by the bus stop']);
    expect([await readInboxBodies(userA), await readInboxBodies(userC)]).toEqual([[], []]);
    expect([await readShownBodies(phoneA), await readShownBodies(phoneC)]).toEqual([[], []]);
  },
);

alertTest('a radius of 1 km leaves out a report 2 km away', async ({ api, openAlertedPhone }) => {
  const [reporter, volunteer] = [await api.createUser(), await api.createUser()];
  const phone = await openAlertedPhone(volunteer);
  await openAlertPreferences(phone.page);

  const registration = waitForRegistration(phone, (body) => body.alert_radius_meters === 1000);
  await phone.page.getByRole('radio', { name: '1 km' }).click();
  await registration;
  await reporter.createReport({ description: 'Report at 2 km', ...getPositionAt(2000) });
  await reporter.createReport({ description: 'Report at 900 m', ...getPositionAt(900) });

  await expect.poll(() => readShownBodies(phone)).toEqual(['Report at 900 m']);
  expect(await readInboxBodies(volunteer)).toEqual(['Report at 900 m']);
});

alertTest(
  'an unchecked need alerts only as an emergency, on its own channel',
  async ({ api, openAlertedPhone }) => {
    const [reporter, volunteer] = [await api.createUser(), await api.createUser()];
    const phone = await openAlertedPhone(volunteer);
    await openAlertPreferences(phone.page);

    const registration = waitForRegistration(phone, (body) => body.alert_need_types?.length === 2);
    await phone.page.getByRole('checkbox', { name: 'Health' }).click();
    await registration;
    await reporter.createReport({ description: 'Cat with a sore eye' });
    await reporter.createReport({ description: 'Cat hit by a car', is_emergency: true });

    await expect
      .poll(async () => (await phone.readDevice()).notifications)
      .toMatchObject([{ body: 'Cat hit by a car', channelId: 'emergency' }]);
    expect(await readInboxBodies(volunteer)).toEqual(['Cat hit by a car']);
  },
);

alertTest('lost-pet notices alert only after opting in', async ({ api, openAlertedPhone }) => {
  const [owner, volunteer] = [await api.createUser(), await api.createUser()];
  const phone = await openAlertedPhone(volunteer);
  await owner.createLostPet({ description: 'Notice before opting in' });
  // Runs the first notice's alert job.
  await api.advanceClock(1);
  await openAlertPreferences(phone.page);

  const registration = waitForRegistration(phone, (body) => body.lost_pet_alerts_on);
  await phone.page.getByRole('checkbox', { name: 'Lost pets' }).click();
  await registration;
  await owner.createLostPet({ description: 'Notice after opting in' });

  await expect.poll(() => readShownBodies(phone)).toEqual(['Notice after opting in']);
});

for (const { locale, title, claimLabel } of [
  { locale: 'es-UY', title: 'Emergencia cerca de ti', claimLabel: 'Ayudé' },
  { locale: 'tr-TR', title: 'Yakında acil durum var', claimLabel: 'Yardım ettim' },
]) {
  alertTest(
    `an alert and its report follow the locale ${locale}`,
    async ({ api, openAlertedPhone }) => {
      const phone = await openAlertedPhone(await api.createUser(), 0, locale);
      const reporter = await api.createUser();
      await reporter.createReport({ description: 'Cat hit by a car', is_emergency: true });
      await expect
        .poll(async () => (await phone.readDevice()).notifications)
        .toMatchObject([{ title }]);

      await phone.tapNotification(/Cat hit by a car/);

      await expect(getButton(phone.page, claimLabel)).toBeVisible();
    },
  );
}

alertTest('tapping a notification opens its report', async ({ api, openAlertedPhone }) => {
  const phone = await openAlertedPhone(await api.createUser());
  await (await api.createUser()).createReport({ description: 'Thin dog by the bus stop' });

  await phone.tapNotification(/Thin dog/);

  await expect(phone.page.getByRole('heading', { name: 'Thin dog by the bus stop' })).toBeVisible();
});

test('a tap that launches the app opens its report', async ({ api, openPhone }) => {
  const report = await (
    await api.createUser()
  ).createReport({ description: 'Thin dog by the bus stop' });
  const launchTap = {
    id: report.id,
    type: 'report_nearby',
    subject_type: 'report',
    subject_id: report.id,
  };

  const { page } = await openPhone(await api.createUser(), { launchTap });

  await expect(page.getByRole('heading', { name: 'Thin dog by the bus stop' })).toBeVisible();
});

alertTest('the bell counts a new alert until it is read', async ({ api, openAlertedPhone }) => {
  const { page } = await openAlertedPhone(await api.createUser());
  await (await api.createUser()).createReport();
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();

  await openInbox(page);
  await getButton(page, 'Mark all as read').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

alertTest(
  'the background task shows a missed alert, and none for a withdrawn report',
  async ({ api, openAlertedPhone }) => {
    const [reporter, volunteer] = [await api.createUser(), await api.createUser()];
    const phone = await openAlertedPhone(volunteer);
    await phone.stallRequests('/notifications/stream');
    await phone.launchApp();
    const report = await reporter.createReport({ description: 'Report that is withdrawn' });
    await reporter.createReport({ description: 'Report that stays open' });
    await expect.poll(() => readInboxBodies(volunteer)).toHaveLength(2);
    await reporter.request('post', `/reports/${report.id}/withdraw`);

    await phone.runBackgroundTask();

    expect(await readShownBodies(phone)).toEqual(['Report that stays open']);
  },
);
