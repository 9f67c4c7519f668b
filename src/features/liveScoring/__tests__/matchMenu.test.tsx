import { screen } from '@testing-library/react-native';

import { advanceTime } from '@test/renderApp';

import { getShownScore, getZone, openLiveMatch, pressControl } from './helpers';

async function chooseFromMenu(name: RegExp) {
  await pressControl('More');
  await pressControl(name);
}

async function endMatchEarly(ending: RegExp) {
  await chooseFromMenu(/End match early/);
  await pressControl(ending);
  await pressControl('End match', { delayMs: 5000 });
}

test('a match started by mistake can be deleted without ending it', async () => {
  const { app, getServerMatch } = await openLiveMatch();

  await chooseFromMenu(/Delete match/);
  await pressControl('Delete', { delayMs: 5000 });

  expect(getServerMatch()).toBeUndefined();
  expect(app.getPathname()).toBe('/');
});

test('a pause hides the zones until play resumes', async () => {
  await openLiveMatch({ log: 'A' });

  await pressControl('Pause');
  expect(screen.queryByRole('button', { name: 'Point to Maya' })).toBeNull();

  await pressControl('Resume');
  expect(getShownScore()).toBe('15-0');
});

test('a timeout runs a clock and leaves the score alone', async () => {
  await openLiveMatch({ log: 'A' });

  await chooseFromMenu(/Timeout: Tom/);
  await advanceTime(60_000);
  expect(screen.getByText('1:01')).toBeOnTheScreen();

  await pressControl('Back to play');
  expect(getShownScore()).toBe('15-0');
});

test('Swap zones puts side B on top', async () => {
  await openLiveMatch();

  await chooseFromMenu(/Swap zones/);

  expect(screen.getAllByRole('button', { name: /^Point to/ })[0]).toHaveAccessibleName('Point to Tom');
});

test('the serving partner can be corrected', async () => {
  await openLiveMatch({ sport: 'padel', format: 'doubles', log: 'AAAA' });

  await chooseFromMenu(/Change server/);
  await pressControl(/Jon/, { role: 'radio' });

  expect(getZone('Tom & Jon')).toHaveTextContent(/Jon · right/);
});

test('the pickleball server number can be corrected', async () => {
  await openLiveMatch({ sport: 'pickleball', format: 'doubles', log: 'B' });

  await chooseFromMenu(/Change server/);
  await pressControl(/Jon, 2nd server/, { role: 'radio' });

  expect(getZone('Tom & Jon')).toHaveTextContent(/Jon · left.*0-0-2/);
});

describe('early endings', () => {
  test('time up at 21-15, 12-9 keeps the partial score and gives the leader an unrated win', async () => {
    const { getServerMatch } = await openLiveMatch({ sport: 'badminton', log: 'AB*15 A*6 AB*9 AAA' });

    await endMatchEarly(/Time up/);

    expect(getServerMatch()).toMatchObject({
      endReason: 'timeUp',
      winner: 'A',
      rated: false,
      sets: [
        { pointsA: 21, pointsB: 15 },
        { pointsA: 12, pointsB: 9 },
      ],
    });
  });

  test('time up is unavailable while the scores are level', async () => {
    await openLiveMatch({ sport: 'badminton', log: 'AB' });

    await chooseFromMenu(/End match early/);

    expect(screen.getByRole('button', { name: /Time up/ })).toBeDisabled();
  });

  test('the leader who retires loses', async () => {
    const { getServerMatch } = await openLiveMatch({ log: 'A*30' });

    await endMatchEarly(/Maya retired/);

    expect(getServerMatch()).toMatchObject({ endReason: 'retired', winner: 'B' });
  });

  test('a withdrawal before the first rally is a walkover', async () => {
    const { getServerMatch } = await openLiveMatch();

    await endMatchEarly(/Walkover: Tom/);

    expect(getServerMatch()).toMatchObject({ endReason: 'walkover', winner: 'A' });
  });

  test('an abandoned match has no winner', async () => {
    const { getServerMatch } = await openLiveMatch({ log: 'A*30' });

    await endMatchEarly(/Abandon match/);

    expect(getServerMatch()).toMatchObject({ status: 'abandoned', winner: null });
  });

  test('Keep playing leaves the match live', async () => {
    const { getServerMatch } = await openLiveMatch({ log: 'A' });
    await chooseFromMenu(/End match early/);
    await pressControl(/Abandon match/);

    await pressControl('Keep playing', { delayMs: 5000 });

    expect(getServerMatch()).toMatchObject({ status: 'live' });
  });
});
