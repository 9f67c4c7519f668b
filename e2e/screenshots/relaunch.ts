import type { Page } from '@playwright/test';

import type { LocalMatch } from '@/sync';
import { serializeRecord } from '@/sync/recordSchema';

import { API_URL, APP_URL } from '../support/environment';
import type { Player } from '../support/players';
import { getSignedInState } from '../support/signedInState';
import type { ScreenCase } from './screens/screenCase';
import { STORED_MATCH_ID } from './storedMatches';
import type { Variant } from './variants';

export const WATCH_PATH = '/watch';

const WATCH_KEY_PREFIX = 'watch.';

function buildStorageEntries(player: Player, match?: LocalMatch): { name: string; value: string }[] {
  const sessionEntries = getSignedInState(player, APP_URL).origins.flatMap(({ localStorage }) => localStorage);
  if (!match) return sessionEntries;
  const sideA = [{ userId: player.id, displayName: 'Maya Okafor' }, ...match.sideA];
  return [...sessionEntries, { name: `match/${player.id}/${match.id}`, value: serializeRecord({ ...match, sideA }) }];
}

/** Starts the phone or watch app with only the session and `storedMatch` in storage. That match never syncs. */
export async function relaunchApp(page: Page, screen: ScreenCase, variant: Variant, player?: Player): Promise<void> {
  const isWatch = screen.path === WATCH_PATH;
  const entries = player ? buildStorageEntries(player, screen.storedMatch) : [];
  // On the context, because each case resets the page's routes while the previous case's app is still retrying.
  await page.context().route(`${API_URL}/matches/{sync,${STORED_MATCH_ID}}`, (route) => route.abort());
  await page.evaluate(
    ([storedEntries, keyPrefix]) => {
      localStorage.clear();
      for (const { name, value } of storedEntries) localStorage.setItem(keyPrefix + name, value);
    },
    [entries, isWatch ? WATCH_KEY_PREFIX : ''] as const,
  );
  await page.goto(`${APP_URL}${screen.path}?fontScale=${variant.fontScale}`);
  if (isWatch) await page.getByRole('radio', { name: `${variant.watchDiameter} dp` }).click();
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
}
