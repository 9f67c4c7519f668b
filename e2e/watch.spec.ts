import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { approveWatchPairing, getMatch, syncMatch } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';

import { API_URL } from './support/environment';
import { createClubOf, createPlayer, type Player } from './support/players';
import { expect, test } from './support/test';

/** Longer than the guard against double taps. */
const TAP_INTERVAL_MS = 350;

async function tapButton(device: Page, name: string | RegExp) {
  await device.getByRole('button', { name }).click();
  await device.waitForTimeout(TAP_INTERVAL_MS);
}

/** Scores a rally for each letter of `log`: A for Maya, B for Tom. */
async function scorePoints(device: Page, log: string) {
  for (const side of log) await tapButton(device, side === 'A' ? 'Point to Maya' : 'Point to Tom');
}

async function disconnectDevice(device: Page) {
  await device.route(`${API_URL}/**`, (route) => route.abort());
}

/** The restart skips the upload queue's backoff. */
async function reconnectDevice(device: Page) {
  await device.unrouteAll();
  await device.reload();
}

async function openWatch(watch: Page) {
  await watch.goto('/watch');
  return watch.getByTestId('pairingCode').innerText();
}

/** Creates Maya's one-game squash match against Tom as her phone does, and pairs her watch. */
async function createMatchWithWatch(watch: Page) {
  const [maya, tom] = await Promise.all([createPlayer('Maya'), createPlayer('Tom')]);
  await createClubOf(maya, tom);
  const id = randomUUID();
  const options = { ...getDefaultOptions('squash'), bestOf: 1, targetPoints: 5, finalTargetPoints: 5 };
  const players = { sideA: [{ userId: maya.id }], sideB: [{ userId: tom.id }] };
  const startedAt = new Date().toISOString();
  await syncMatch({
    client: maya.client,
    body: {
      match: { id, sport: 'squash', format: 'singles', options, ...players, status: 'live', startedAt },
      events: [],
    },
  });
  await approveWatchPairing({ client: maya.client, body: { code: await openWatch(watch) } });
  await tapButton(watch, 'From your phone');
  return { maya, id };
}

async function fetchMatch({ client }: Player, id: string) {
  return (await getMatch({ client, path: { id } })).data;
}

/** The device of each stored event: "pw" is one event from the phone, then one from the watch. */
async function fetchDevices(player: Player, id: string) {
  return (await fetchMatch(player, id)).events.map(({ device }) => device[0]).join('');
}

async function expectWatchScore(watch: Page, scoreA: number, scoreB: number) {
  await expect(watch.getByRole('button', { name: `Point to Maya, ${scoreA}` })).toBeVisible();
  await expect(watch.getByRole('button', { name: `Point to Tom, ${scoreB}` })).toBeVisible();
}

async function expectPhoneScore(phone: Page, scoreA: number, scoreB: number) {
  await expect(phone.getByTestId('score-A')).toHaveText(String(scoreA));
  await expect(phone.getByTestId('score-B')).toHaveText(String(scoreB));
}

test('a watch is paired and unpaired from the phone, with both previews in one browser', async ({ openApp }) => {
  const phone = await openApp(await createPlayer('Maya'), '/settings/watch');
  const watch = await phone.context().newPage();

  await phone.getByLabel('Code on your watch').fill((await openWatch(watch)).toLowerCase());
  await tapButton(phone, 'Pair watch');
  await expect(watch.getByText('All synced')).toBeVisible();

  await tapButton(phone, 'Unpair');
  await phone.getByRole('dialog').getByRole('button', { name: 'Unpair' }).click();
  await expect(watch.getByText('Pair your watch')).toBeVisible();
  await phone.reload();
  await expect(phone.getByLabel('Code on your watch')).toBeVisible();
});

test('a whole quick match scored offline reaches the phone', async ({ page: watch, openApp }) => {
  const { maya } = await createMatchWithWatch(watch);
  const phone = await openApp(maya);
  await scorePoints(watch, 'AAAAA');
  await tapButton(watch, 'Confirm result');
  await expect(watch.getByText('All synced')).toBeVisible();
  await disconnectDevice(watch);

  await tapButton(watch, 'Quick match');
  await tapButton(watch, 'You');
  await scorePoints(watch, 'ABB');
  await watch.reload();
  await expectWatchScore(watch, 1, 2);
  await scorePoints(watch, 'ABAAA');
  await tapButton(watch, 'Confirm result');
  await expect(watch.getByText('Saved on watch')).toBeVisible();
  await watch.unrouteAll();

  await expect(watch.getByText('All synced')).toBeVisible({ timeout: 70_000 });
  await expect(phone.getByRole('button', { name: /5–3/ })).toBeVisible();
});

test('a handover from phone to watch to phone loses no point', async ({ page: watch, openApp }) => {
  const { maya, id } = await createMatchWithWatch(watch);
  const phone = await openApp(maya, `/matches/${id}/score`);

  await scorePoints(phone, 'AB');
  await expectWatchScore(watch, 1, 1);
  await scorePoints(watch, 'AAB');
  await expectPhoneScore(phone, 3, 2);
  await scorePoints(phone, 'AA');
  await tapButton(phone, 'Confirm result');

  await expect.poll(() => fetchMatch(maya, id)).toMatchObject({ winner: 'A', sets: [{ pointsA: 5, pointsB: 2 }] });
  expect(await fetchDevices(maya, id)).toBe('ppwwwpp');
  await expect(watch.getByText('Quick match')).toBeVisible({ timeout: 40_000 });
});

test('a long press undoes one point and scores none, from the result too', async ({ page: watch }) => {
  await createMatchWithWatch(watch);
  await scorePoints(watch, 'AAAAA');

  await watch.getByRole('button', { name: 'Confirm result' }).click({ delay: 900 });
  await expectWatchScore(watch, 4, 0);
  await watch.getByRole('button', { name: 'Point to Tom' }).click({ delay: 900 });

  await expectWatchScore(watch, 3, 0);
});

test.describe('when both devices score out of range', () => {
  test('the longer log wins whole', async ({ page: watch, openApp }) => {
    const { maya, id } = await createMatchWithWatch(watch);
    const phone = await openApp(maya, `/matches/${id}/score`);
    await disconnectDevice(watch);
    await scorePoints(watch, 'AAA');
    await scorePoints(phone, 'B');
    await expect.poll(() => fetchDevices(maya, id)).toBe('p');

    await reconnectDevice(watch);

    await expect.poll(() => fetchDevices(maya, id)).toBe('www');
    await expectPhoneScore(phone, 3, 0);
    await expect(phone.getByText(/other device was further on/).last()).toBeVisible();
  });

  test('the phone wins at equal length, and the watch says so', async ({ page: watch, openApp }) => {
    const { maya, id } = await createMatchWithWatch(watch);
    const phone = await openApp(maya, `/matches/${id}/score`);
    await disconnectDevice(watch);
    await scorePoints(watch, 'AA');
    await scorePoints(phone, 'BB');
    await expect.poll(() => fetchDevices(maya, id)).toBe('pp');

    await reconnectDevice(watch);

    await expect(watch.getByText('Score updated')).toBeVisible();
    await tapButton(watch, 'OK');
    await expectWatchScore(watch, 0, 2);
  });

  for (const firstDevice of ['phone', 'watch']) {
    test(`the watch’s result beats a stray phone tap if the ${firstDevice} syncs first`, async ({
      page: watch,
      openApp,
    }) => {
      const { maya, id } = await createMatchWithWatch(watch);
      const phone = await openApp(maya, `/matches/${id}/score`);
      await expectPhoneScore(phone, 0, 0);
      const lastDevice = firstDevice === 'phone' ? watch : phone;
      await disconnectDevice(lastDevice);
      await scorePoints(phone, 'B');
      await scorePoints(watch, 'AAAAA');
      await tapButton(watch, 'Confirm result');

      await reconnectDevice(lastDevice);

      await expect(phone).toHaveURL(`/matches/${id}`);
      await expect.poll(() => fetchMatch(maya, id)).toMatchObject({ status: 'awaitingConfirm', winner: 'A' });
      expect(await fetchDevices(maya, id)).toBe('wwwww');
    });
  }
});
