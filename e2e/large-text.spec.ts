import { expect, test } from './support';
import { getButton, prepareReport } from './support/compose';
import { SMALL_VIEWPORT } from './support/open-phone';
import { listTextLayoutFaults } from './support/text-layout';

for (const textScale of [2, 3.5]) {
  test.describe(`at text scale ${textScale} on a small phone`, () => {
    const options = { textScale, context: { viewport: SMALL_VIEWPORT } };

    test('a report can be sent', async ({ api, openPhone }) => {
      const { page } = await openPhone(await api.createUser(), options);
      await prepareReport(page);

      await getButton(page, 'Send').click();

      await expect(page.getByText('Report sent')).toBeVisible();
    });

    test("a report's text is neither clipped nor overlapped", async ({ api, openPhone }) => {
      const report = await (await api.createUser()).createReport({ is_emergency: true });
      const phone = await openPhone(await api.createUser(), options);

      await phone.openFromMap(report.description);

      await expect(phone.page.getByText(/No updates yet/)).toBeVisible();
      await expect.poll(() => listTextLayoutFaults(phone.page)).toEqual([]);
    });

    test('the selected tab is wholly in view', async ({ api, openPhone }) => {
      const { page } = await openPhone(await api.createUser(), options);

      // A real click would scroll the tab into view by itself.
      await page.getByRole('tab', { name: 'Profile' }).dispatchEvent('click');

      await expect(page.getByRole('tab', { name: 'Profile' })).toBeInViewport({ ratio: 0.99 });
    });

    test('the snackbar stays above the bottom bar', async ({ api, openPhone }) => {
      const report = await (await api.createUser()).createReport();
      const phone = await openPhone(await api.createUser(), options);
      const { page } = phone;
      await phone.openFromMap(report.description);

      await getButton(page, 'On my way').click();

      const snackbar = await page.getByRole('status').boundingBox();
      const button = await getButton(page, 'Directions').boundingBox();
      expect(snackbar.y + snackbar.height).toBeLessThan(button.y);
    });
  });
}

test('listTextLayoutFaults reports clipped and overlapping text', async ({ page }) => {
  await page.setContent(`
    <div style="width: 20px; overflow: hidden">Clipped</div>
    <div style="overflow: auto"><p style="height: 0; margin: 0">Upper</p><div>Lower</div></div>`);

  expect(await listTextLayoutFaults(page)).toEqual(['clipped: Clipped', 'overlap: Upper / Lower']);
});
