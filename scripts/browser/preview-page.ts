import type { TFunction } from 'i18next';
import type { Browser, JSHandle, Locator, Page } from 'playwright-core';

import type { PreviewHandle } from '../../dev/preview/preview-handle';
import type { Scenario } from '../../dev/scenario';
import { createI18n } from '../../src/i18n/create-i18n';
import { VARIANTS, type Variant } from './variants';

const LOAD_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 15_000;
const FIXED_NOW_MS = Date.parse('2027-01-11T09:30:42+01:00');

/** A browser page with the app alone in it, on a clock that moves only when told to. */
export class PreviewPage {
  /** Translates into the language of the current variant. */
  t: TFunction = createI18n('en').t;

  private constructor(
    readonly page: Page,
    private readonly handle: JSHandle<PreviewHandle>,
    private readonly errors: string[],
  ) {}

  static async open(
    browser: Browser,
    url: string,
    reducedMotion: 'reduce' | 'no-preference' = 'reduce',
  ): Promise<PreviewPage> {
    const page = await browser.newPage({
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      reducedMotion,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    // A socket that is never connected to the server: no Fast Refresh and no reload command.
    await page.routeWebSocket(/./, () => {});
    // tsx wraps named functions in `__name`, which a function sent to the page still calls.
    await page.addInitScript('window.isAutomated = true; window.__name = (target) => target;');

    const bundleResponse = page.waitForResponse(/\.bundle\?/, { timeout: LOAD_TIMEOUT_MS });
    const [response] = await Promise.all([
      bundleResponse,
      page.goto(url, { timeout: LOAD_TIMEOUT_MS }),
    ]);
    if (!response.ok()) {
      const { message } = await (await page.request.get(response.url())).json();
      throw new Error(`The preview bundle failed with status ${response.status()}:\n${message}`);
    }
    const handle = await page
      .waitForFunction(() => window.preview)
      .catch((cause: unknown) => {
        throw new Error(`The preview did not start:\n${errors.join('\n')}`, { cause });
      });
    return new PreviewPage(page, handle as JSHandle<PreviewHandle>, errors);
  }

  /** Starts the app on a new phone, without loading the page again. */
  async reset(scenario: Scenario = {}, variant: Variant = VARIANTS.light): Promise<void> {
    const { colorScheme, language, languageTag, screenSize, fontScale } = variant;
    this.t = createI18n(language).t;
    await this.page.mouse.up();
    await this.page.mouse.move(0, 0);
    await this.page.setViewportSize({ width: screenSize.width, height: screenSize.height });
    await this.page.emulateMedia({ colorScheme });
    await this.run((preview, options) => preview.reset(options.scenario, options.display), {
      scenario: { nowMs: FIXED_NOW_MS, languageTag, ...scenario },
      display: { insets: screenSize.insets, fontScale },
    });
  }

  /** Runs `action` in the browser, then waits until idle. Pass outer values in `argument`. */
  run = async <Result, Argument = undefined>(
    action: (preview: PreviewHandle, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> => {
    const pageFunction = action as (preview: PreviewHandle, argument: unknown) => Result;
    const result = await this.handle.evaluate<Result, unknown>(pageFunction, argument);
    await this.waitUntilIdle();
    return result;
  };

  /** Resolves when the services are idle, the fonts are loaded and the DOM has stopped changing. */
  waitUntilIdle = (): Promise<void> => this.handle.evaluate((preview) => preview.waitUntilIdle());

  /** Returns the topmost (last) visible element whose accessibility label or text is `name`. */
  find = (name: string | RegExp): Locator =>
    this.page
      .getByLabel(name, { exact: true })
      .or(this.page.getByText(name, { exact: true }))
      .filter({ visible: true })
      .last();

  press = async (name: string | RegExp): Promise<void> => {
    await this.find(name).click();
    await this.waitUntilIdle();
  };

  /** Answers a confirmation, or Android's date or time picker. */
  answerDialog = async (isConfirmed: boolean): Promise<void> => {
    await this.page.getByTestId(isConfirmed ? 'dialog-confirm' : 'dialog-cancel').click();
    await this.waitUntilIdle();
  };

  /** Drags `source` to the right by `distancePx`, and leaves the mouse button down. */
  drag = async (source: Locator, distancePx: number): Promise<void> => {
    const box = await source.boundingBox();
    if (box === null) throw new Error(`source is not visible: ${source.toString()}`);
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distancePx, y, { steps: 20 });
  };

  /** Returns the console errors and page errors since the previous call. */
  takeErrors(): string[] {
    return this.errors.splice(0);
  }
}
