/** Captures the screens of a running `npm run dev` as screenshots/<variant>/<screen>.png. */
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import playwrightConfig from '../../playwright.config';
import type { Player } from '../support/players';
import { type AccountName, fetchPathParams, signInAccount } from './demoData';
import { captureScreen, openDevice, showScreen } from './device';
import { createFounderData } from './founderData';
import { SCREENS } from './screens';
import type { ScreenCase } from './screens/screenCase';
import { type Variant, VARIANTS } from './variants';
import { createWinnerData } from './winnerData';

type DataFactory = (player: Player) => Promise<Record<string, string | undefined>>;

/** The other accounts use the demo data. */
const DATA_FACTORIES: Partial<Record<AccountName, DataFactory>> = {
  founder: createFounderData,
  winner: createWinnerData,
};

const { values: args } = parseArgs({
  options: {
    screens: { type: 'string', default: '' },
    variants: { type: 'string', default: '' },
    'full-height': { type: 'boolean', default: false },
  },
});

function selectEntries<Value>(table: Record<string, Value>, pattern: string): [string, Value][] {
  const entries = Object.entries(table).filter(([name]) => new RegExp(pattern).test(name));
  if (entries.length === 0) throw new Error(`/${pattern}/ matches none of: ${Object.keys(table).join(', ')}`);
  return entries;
}

/** A screen that fails is reported, and the others are still captured. */
async function captureVariant(
  browser: Browser,
  [variantName, variant]: [string, Variant],
  screens: [string, ScreenCase][],
  player?: Player,
): Promise<void> {
  const page = await openDevice(browser, variant, player);
  for (const [screenName, screen] of screens) {
    const outputPath = `screenshots/${variantName}/${screenName}.png`;
    try {
      await showScreen(page, screen, variant, player);
      await captureScreen(page, variant, outputPath, args['full-height']);
      console.log(outputPath);
    } catch (error) {
      console.error(`${outputPath} failed: ${error}`);
      process.exitCode = 1;
    }
  }
  await page.close();
}

async function main(): Promise<void> {
  const variants = selectEntries(VARIANTS, args.variants);
  const screens = selectEntries(SCREENS, args.screens);
  const organiser = await signInAccount('organiser');
  const demoParams = organiser && (await fetchPathParams(organiser));
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);

  for (const accountName of new Set(screens.map(([, { account = 'organiser' }]) => account))) {
    const player = accountName === 'organiser' ? organiser : await signInAccount(accountName);
    const createData = DATA_FACTORIES[accountName];
    const params = player && createData ? await createData(player) : demoParams;
    const accountScreens = screens
      .filter(([, { account = 'organiser' }]) => account === accountName)
      .map(([name, screen]): [string, ScreenCase] => [
        name,
        { ...screen, path: screen.path.replace(/:(\w+)/g, (match, key) => params?.[key] ?? match) },
      ]);
    for (const variant of variants) await captureVariant(browser, variant, accountScreens, player);
  }
  await browser.close();
}

void main();
