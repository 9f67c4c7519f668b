import { test as base, type BrowserContext, type Page } from '@playwright/test';

import { APP_URL } from './environment';
import type { Player } from './players';
import { getSignedInState } from './signedInState';

export { expect } from '@playwright/test';

export const test = base.extend<{ openApp: (player: Player, path?: string) => Promise<Page> }>({
  /** Each call opens the app on a device of its own. */
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (player, path = '/') => {
      const context = await browser.newContext({ storageState: getSignedInState(player, APP_URL) });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
