import { screen } from '@testing-library/react-native';

import { changeAppState } from '@test/appState';
import { advanceTime } from '@test/renderApp';

import { getZoneLabel, openPhoneMatch, pressButton } from './helpers';

const MAYA_ZONE = /^Point to Maya/;

/** The watch scores Maya's point. The phone then scores Tom's, before the watch polls again. */
async function takeOverOnPhone() {
  const { server, id, getServerMatch } = await openPhoneMatch();
  await pressButton(MAYA_ZONE);
  const at = new Date().toISOString();
  const watchEvents = getServerMatch()?.events ?? [];
  server.updateMatch(id, {
    events: [...watchEvents, { type: 'point', side: 'B', pointValue: 1, seq: 2, device: 'phone', at }],
  });
}

test('the scoring watch shows the phone’s point as soon as it wakes', async () => {
  await takeOverOnPhone();
  changeAppState('background');

  changeAppState('active');
  await advanceTime(100);

  expect(getZoneLabel('Tom')).toContain(', 15');
});

test('a tap 6 seconds after the phone’s point is counted on top of it', async () => {
  await takeOverOnPhone();
  await advanceTime(6000);

  await pressButton(MAYA_ZONE);

  expect([getZoneLabel('Maya'), getZoneLabel('Tom')]).toEqual([
    expect.stringContaining(', 30'),
    expect.stringContaining(', 15'),
  ]);
});

test('a tap on a stale score is reported as not counted', async () => {
  await takeOverOnPhone();

  await pressButton(MAYA_ZONE);

  expect(screen.getByText(/Your last taps here didn’t count/)).toBeOnTheScreen();
  await pressButton('OK');
  expect([getZoneLabel('Maya'), getZoneLabel('Tom')]).toEqual(Array(2).fill(expect.stringContaining(', 15')));
});
