import { expect, type Page, type Request, type Route } from '@playwright/test';
import type { FakeDeviceState } from '../../dev/fakes/fake-device';
import type {} from '../../dev/preview/preview-controls';
import { t } from './translation';

const LAUNCH_TIMEOUT_MS = 120_000;

/** A path without its query string, or a pattern for it. */
type PathMatcher = string | RegExp;

function disableRequestTimeouts(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {}, configurable: true });
}

/** One browser context that runs the app on a simulated device. */
export class Phone {
  /** Uncaught errors and unhandled rejections. Any entry fails the test. */
  readonly pageErrors: Error[] = [];
  /** API requests that await a response. */
  readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
    page.on('request', (request) => {
      if (request.url().startsWith(apiUrl)) this.pendingRequests.add(request);
    });
    page.on('response', (response) => this.pendingRequests.delete(response.request()));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Starts the app, or kills and restarts it. Storage, photos and the device state persist. */
  async launchApp(): Promise<void> {
    this.pendingRequests.clear();
    await this.page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
    await expect
      .poll(() => this.page.evaluate(() => window.previewControls !== undefined))
      .toBe(true);
  }

  async setDevice(state: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate((changes) => window.previewControls!.device.setState(changes), state);
  }

  /** Use with `expect.poll` for `notifications`, `openedUrls` and `sharedTexts`. */
  readDevice(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.previewControls!.device.getState());
  }

  /** Waits for a notification whose title or body matches `text`, and taps it. */
  async tapNotification(text: RegExp = /./): Promise<void> {
    const findId = async () => {
      const { notifications } = await this.readDevice();
      return notifications.findLast(({ title, body }) => text.test(`${title} ${body}`))?.id;
    };
    await expect.poll(findId, { message: `a notification matching ${text}` }).toBeDefined();
    await this.page.evaluate((id) => window.previewControls!.tapNotification(id!), await findId());
  }

  /** Opens a report or notice from the Map tab's list, by a part of its card's label. */
  async openFromMap(text: RegExp | string): Promise<void> {
    const expandButton = this.page.getByRole('button', { name: t('map:sheet.expand') });
    const collapseButton = this.page.getByRole('button', { name: t('map:sheet.collapse') });
    await expect(expandButton.or(collapseButton)).toBeVisible();
    if (await expandButton.isVisible()) await expandButton.click();
    await expect(collapseButton).toBeVisible();

    // The list is virtualized, so a distant card exists only after scrolling.
    const list = this.page.getByTestId('map-list');
    const card = list.getByRole('button', { name: text }).first();
    await expect(async () => {
      if ((await card.count()) === 0) {
        await list.evaluate((element) => element.scrollBy(0, element.clientHeight));
      }
      expect(await card.count()).toBe(1);
      await card.click({ timeout: 5000 });
    }).toPass({ intervals: [250], timeout: 40_000 });
  }

  runBackgroundTask(): Promise<void> {
    return this.page.evaluate(() => window.previewControls!.runBackgroundTask());
  }

  countPhotoFiles() {
    return this.page.evaluate(() => window.previewControls!.countPhotoFiles());
  }

  async interceptRequests(path: PathMatcher, handler: (route: Route) => unknown): Promise<void> {
    const matchesUrl = ({ origin, pathname }: URL) =>
      origin === this.apiUrl &&
      (typeof path === 'string' ? pathname === path : path.test(pathname));
    await this.page.route(matchesUrl, handler);
  }

  /** Leaves matching requests unanswered and without a timeout, which holds a loading state. */
  async stallRequests(path: PathMatcher): Promise<void> {
    await this.page.addInitScript(disableRequestTimeouts);
    await this.page.evaluate(disableRequestTimeouts);
    await this.interceptRequests(path, (route) => this.pendingRequests.delete(route.request()));
  }

  /** Answers matching requests with a problem document, which shows an error state. */
  failRequests(path: PathMatcher, status = 500, code = 'internal_error'): Promise<void> {
    return this.interceptRequests(path, (route) =>
      route.fulfill({
        status,
        contentType: 'application/problem+json',
        json: { status, code, title: code, detail: 'Injected by the test' },
      }),
    );
  }

  restoreRequests(): Promise<void> {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}
