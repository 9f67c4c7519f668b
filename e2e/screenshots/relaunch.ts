import type { Page } from '@playwright/test';

import { serializeRecord } from '@/sync/recordSchema';

import { API_URL, APP_URL } from '../support/environment';
import type { Player } from '../support/players';
import { getSignedInState } from '../support/signedInState';
import type { ScreenCase } from './screens/screenCase';
import { STORED_MATCH_ID } from './storedMatches';
import type { Variant } from './variants';

export const WATCH_PATH = '/watch';

const WATCH_KEY_PREFIX = 'watch.';

function buildStorageEntries(
  player: Player,
  { storedMatch: match, storageFault }: ScreenCase,
): { name: string; value: string }[] {
  const sessionEntries = getSignedInState(player, APP_URL).origins.flatMap(({ localStorage }) => localStorage);
  if (!match) return sessionEntries;
  const sideA = [{ userId: player.id, displayName: 'Maya Okafor' }, ...match.sideA];
  const record = serializeRecord({ ...match, sideA });
  const value = storageFault === 'unreadable' ? record.slice(0, -1) : record;
  return [...sessionEntries, { name: `match/${player.id}/${match.id}`, value }];
}

/** Runs in the page. */
function failStorageWrites(): void {
  Storage.prototype.setItem = () => {
    throw new DOMException('The storage is full', 'QuotaExceededError');
  };
}

/** Starts the phone or watch app with only the session and `storedMatch` in storage. That match never syncs. */
export async function relaunchApp(page: Page, screen: ScreenCase, variant: Variant, player?: Player): Promise<void> {
  const isWatch = screen.path === WATCH_PATH;
  const entries = player ? buildStorageEntries(player, screen) : [];
  // On the context, because each case resets the page's routes while the previous case's app is still retrying.
  await page.context().route(`${API_URL}/matches/{sync,${STORED_MATCH_ID}}`, (route) => route.abort());
  if (screen.purchase) await page.context().route(`${API_URL}/membership/receipt`, (route) => route.abort());
  await page.evaluate(
    ([storedEntries, keyPrefix]) => {
      localStorage.clear();
      // Not `setItem`, which the previous case may have replaced with `failStorageWrites`.
      for (const { name, value } of storedEntries) localStorage[keyPrefix + name] = value;
    },
    [entries, isWatch ? WATCH_KEY_PREFIX : ''] as const,
  );
  await page.goto(`${APP_URL}${screen.path}?fontScale=${variant.fontScale}&purchase=${screen.purchase ?? ''}`);
  if (isWatch) await page.getByRole('radio', { name: `${variant.watchDiameter} dp` }).click();
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
  if (screen.storageFault === 'full') await page.evaluate(failStorageWrites);
}
