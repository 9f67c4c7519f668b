import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { SPORTS } from '@/scoring';
import { mockBackButton } from '@test/backButton';
import { advanceTime } from '@test/renderApp';

import { KEEP_AWAKE_TIMEOUT_MS } from '../components/KeepAwake';
import { createWatchScenario, getZoneLabel, openPhoneMatch, pressButton, renderWatch } from './helpers';

const MAYA_ZONE = /^Point to Maya/;
const MENU = /^Match options/;

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

let mockIsScreenKeptAwake = false;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockIsScreenKeptAwake = true;
      return () => void (mockIsScreenKeptAwake = false);
    }, []),
}));

beforeEach(() => jest.clearAllMocks());

test.each(SPORTS.filter((sport) => sport !== 'basketball'))('a tap scores a %s rally', async (sport) => {
  const { getServerMatch } = await openPhoneMatch({ sport });

  await pressButton(MAYA_ZONE);

  expect(getZoneLabel('Maya')).toMatch(/^Point to Maya Okafor, (1|15), (Serving|Maya)/);
  expect(getServerMatch()?.events).toMatchObject([{ type: 'point', side: 'A', device: 'watch' }]);
});

test('basketball scores 1, 2 and 3, and ends a period', async () => {
  const { getServerMatch } = await openPhoneMatch({ sport: 'basketball' });

  await pressButton('Add 3 to Maya Okafor');
  await pressButton('Add 2 to Tom Hartley');
  await pressButton(MENU);
  await pressButton('End period');
  await pressButton('Add 1 to Maya Okafor');

  expect(screen.getByText('Quarter 2')).toBeOnTheScreen();
  expect(getServerMatch()?.sets).toMatchObject([
    { pointsA: 3, pointsB: 2 },
    { pointsA: 1, pointsB: 0 },
  ]);
});

test.each([
  ['tennis', 'A*24 B*4', '6–0 0–1'],
  ['tableTennis', 'A*11 B*11 A*11', 'Game 4 · 2–1'],
  ['pickleball', 'AA', '2-0-2'],
  ['badminton', 'A', 'Serving · left'],
  ['squash', 'A', 'Hold to undo'],
] as const)('in %s, the strip after %s shows %s', async (sport, log, expectedText) => {
  await openPhoneMatch({ sport, log });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('two taps 150 ms apart score one point', async () => {
  await openPhoneMatch();

  await pressButton(MAYA_ZONE, 150);
  await pressButton(MAYA_ZONE);

  expect(getZoneLabel('Maya')).toContain(', 15');
});

test('a long press undoes one point, and scores none on release', async () => {
  const { getServerMatch } = await openPhoneMatch({ log: 'AA' });
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  await user.longPress(screen.getByRole('button', { name: MAYA_ZONE }), { duration: 1500 });
  await advanceTime(400);

  expect(getServerMatch()?.events.map(({ type }) => type)).toEqual(['point', 'point', 'undo']);
});

test('a game gets a stronger haptic than a point', async () => {
  await openPhoneMatch({ log: 'AA' });

  await pressButton(MAYA_ZONE);
  await pressButton(MAYA_ZONE);

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('an idle match lets the screen sleep until the next point', async () => {
  await openPhoneMatch();
  await pressButton(MAYA_ZONE);

  await advanceTime(KEEP_AWAKE_TIMEOUT_MS);
  expect(mockIsScreenKeptAwake).toBe(false);

  await pressButton(MAYA_ZONE);
  expect(mockIsScreenKeptAwake).toBe(true);
});

test('the back button returns from the menu to the score', async () => {
  const backButton = mockBackButton();
  await openPhoneMatch();
  await pressButton(MENU);

  await backButton.press();

  expect(screen.getByRole('button', { name: MAYA_ZONE })).toBeOnTheScreen();
});

test('the serve marker can be corrected', async () => {
  await openPhoneMatch();

  await pressButton(MENU);
  await pressButton('Change server');
  await pressButton('Tom');

  expect(getZoneLabel('Tom')).toContain('Serving');
  expect(getZoneLabel('Maya')).not.toContain('Serving');
});

test('a deciding volleyball set asks who serves', async () => {
  await openPhoneMatch({ sport: 'volleyball', log: 'A*25 B*25 A*25 B*25' });

  await pressButton('Tom Hartley');

  expect(getZoneLabel('Tom')).toContain('Serving');
});

describe('at match point', () => {
  const log = 'A*47';

  test('Confirm result submits the match', async () => {
    const { getServerMatch } = await openPhoneMatch({ log });

    await pressButton(MAYA_ZONE);
    expect(screen.getByText('You won')).toBeOnTheScreen();
    await pressButton('Confirm result');

    expect(getServerMatch()).toMatchObject({ status: 'awaitingConfirm', winner: 'A' });
    expect(screen.getByText('✓ All synced')).toBeOnTheScreen();
  });

  test('a double tap does not confirm the result', async () => {
    const { getServerMatch } = await openPhoneMatch({ log });

    await pressButton(MAYA_ZONE, 150);
    await pressButton('Confirm result');

    expect(getServerMatch()?.status).toBe('live');
  });

  test('a long press on the result takes the winning point back', async () => {
    await openPhoneMatch({ log });
    await pressButton(MAYA_ZONE);

    fireEvent(screen.getByText('Hold to undo'), 'longPress');
    await advanceTime(400);

    expect(screen.getByText('Match point')).toBeOnTheScreen();
  });
});

test.each([
  [/^Time up/, { status: 'awaitingConfirm', endReason: 'timeUp', winner: 'B' }],
  [/^Abandon match/, { status: 'abandoned', winner: null }],
])('%s ends the match early', async (buttonName, expectedMatch) => {
  const { getServerMatch } = await openPhoneMatch({ sport: 'squash', log: 'ABB' });

  await pressButton(MENU);
  await pressButton('End match early');
  await pressButton(buttonName);

  expect(getServerMatch()).toMatchObject(expectedMatch);
});

test('a quick match repeats the last match, with the user on top', async () => {
  const { server, maya, tom } = createWatchScenario();
  server.addMatch({ creator: tom, sideA: [tom], sideB: [maya], status: 'confirmed' });
  await renderWatch(server, maya);

  await pressButton(/^Quick match/);
  await pressButton('You');

  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName(/^Point to Maya Okafor, 0, Serving/);
  expect(server.requests.findLast(({ path }) => path === '/matches/sync')?.body).toMatchObject({
    match: { sport: 'tennis', sideA: [{ userId: tom.id }], sideB: [{ userId: maya.id }], status: 'live' },
  });
});

test('a match that someone else scores is not offered', async () => {
  const { server, tom, addPhoneMatch } = createWatchScenario();
  addPhoneMatch();

  await renderWatch(server, tom);

  expect(screen.getByText('Start a match on your phone and it will appear here.')).toBeOnTheScreen();
});
