import type { Browser, Page } from '@playwright/test';

import { API_URL, APP_URL } from '../support/environment';
import type { Player } from '../support/players';
import { getSignedInState } from '../support/signedInState';
import { relaunchApp, WATCH_PATH } from './relaunch';
import type { ScreenCase } from './screens/screenCase';
import type { Variant } from './variants';

const LAUNCH_TIMEOUT_MS = 300_000;
const IDLE_INTERVAL_MS = 500;
/** Longer than the app's retries of a failed read. */
const RETRY_DURATION_MS = 8000;
const MAX_FULL_HEIGHT = 2400;
const DEFAULT_FONT_SIZE = 16;

export async function openDevice(browser: Browser, variant: Variant, player?: Player): Promise<Page> {
  const { viewport, colorScheme, insets, fontScale } = variant;
  const page = await browser.newPage({
    viewport,
    colorScheme,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    storageState: player && getSignedInState(player, APP_URL),
  });
  page.setDefaultTimeout(15_000);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // The server's pages follow the browser's text size; the app follows the `fontScale` parameter.
  await session.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } });
  await page.goto(`${APP_URL}/?fontScale=${fontScale}`, { timeout: LAUNCH_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  return page;
}

export async function showScreen(page: Page, screen: ScreenCase, variant: Variant, player?: Player): Promise<void> {
  const { inputs = {}, taps = [], sheetInputs = {} } = screen;
  if (screen.isWebPage) await page.goto(`${API_URL}${screen.path}`);
  else if (screen.storedMatch ?? screen.purchase ?? screen.path === WATCH_PATH) {
    await setFault(page, screen.fault);
    await relaunchApp(page, screen, variant, player);
    await waitUntilSettled(page);
  } else await navigateInApp(page, screen);

  await fillInputs(page, inputs);
  for (const name of taps) {
    const options = { name, exact: true };
    const control = page
      .getByRole('button', options)
      .or(page.getByRole('radio', options))
      .or(page.getByRole('switch', options));
    const dialogControl = page.getByRole('dialog').last().locator(control);
    await ((await dialogControl.count()) > 0 ? dialogControl : control).first().click();
    if (screen.isWebPage) await page.waitForLoadState();
    await waitUntilSettled(page);
  }
  await fillInputs(page, sheetInputs);
}

async function fillInputs(page: Page, inputs: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(inputs)) {
    await page.getByLabel(label).fill(text);
    await waitUntilSettled(page);
  }
}

/** Several times faster than a page load. */
async function navigateInApp(page: Page, { path, fault }: ScreenCase): Promise<void> {
  await closeOverlays(page);
  await setFault(page, fault);
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  if (fault) await page.waitForTimeout(RETRY_DURATION_MS);
  await waitUntilSettled(page);
  if (!fault) await page.getByLabel('Loading', { exact: true }).last().waitFor({ state: 'hidden' });
}

/** Closes the topmost overlay until none is left. A sheet with typed text opens the discard dialog first. */
async function closeOverlays(page: Page): Promise<void> {
  const closeButton = page.getByRole('dialog').getByRole('button', { name: /^(Close|Cancel|Discard|Keep it)$/ });
  while ((await closeButton.count()) > 0) {
    await closeButton.last().click();
    await waitUntilSettled(page);
  }
}

async function setFault(page: Page, fault: ScreenCase['fault']): Promise<void> {
  await page.unrouteAll();
  await page.context().setOffline(fault === 'offline');
  if (fault === 'pending') await page.route(`${API_URL}/**`, () => undefined);
  if (fault === 'serverError') await page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 500 }));
}

/** Waits for an interval in which no request ends and the text stays the same. Digits are ignored: clocks tick. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (intervalMs) => {
    let [previousText, text] = ['', ''];
    do {
      performance.clearResourceTimings();
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      [previousText, text] = [text, document.body.innerText.replace(/\d/g, '')];
    } while (text !== previousText || performance.getEntriesByType('resource').length > 0);
  }, IDLE_INTERVAL_MS);
}

/** With `isFullHeight`, the viewport is extended to show what the screen would scroll to. */
export async function captureScreen(page: Page, variant: Variant, path: string, isFullHeight: boolean): Promise<void> {
  const overflow = isFullHeight ? await page.evaluate(measureOverflow) : 0;
  if (overflow > 0) {
    const height = Math.min(variant.viewport.height + overflow, MAX_FULL_HEIGHT);
    await page.setViewportSize({ ...variant.viewport, height });
    await waitUntilSettled(page);
  }
  await page.evaluate(shrinkTextToFit);
  const isWatch = new URL(page.url()).pathname === WATCH_PATH;
  await (isWatch ? page.getByTestId('watchCase') : page).screenshot({ path });
  await page.setViewportSize(variant.viewport);
}

/** Runs in the page. Measures the scroll view at the centre of the viewport, which is in the topmost screen or sheet. */
function measureOverflow(): number {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  while (element && getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
  element ??= document.documentElement;
  return element.scrollHeight - element.clientHeight;
}

/** Runs in the page. Does what `adjustsFontSizeToFit` does on a phone; dev/fontScale.ts sets the attribute. */
function shrinkTextToFit(): void {
  for (const text of document.querySelectorAll<HTMLElement>('[data-minimum-font-scale]')) {
    if (text.scrollWidth <= text.clientWidth) continue;
    const scale = Math.max((text.clientWidth - 1) / text.scrollWidth, Number(text.dataset.minimumFontScale));
    // A fixed width keeps the layout that the unshrunk text produced, as on a phone.
    text.style.minWidth = `${text.clientWidth}px`;
    text.style.fontSize = `${parseFloat(getComputedStyle(text).fontSize) * scale}px`;
    delete text.dataset.minimumFontScale;
  }
}
