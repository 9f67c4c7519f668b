import { screen, within } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@test/renderApp';

import { getShownScore, getZone, openLiveMatch, pressControl } from './helpers';

describe('taps', () => {
  test('two taps 1 s apart score two points', async () => {
    await openLiveMatch();

    await pressControl('Point to Maya');
    await pressControl('Point to Maya');

    expect(getShownScore()).toBe('30-0');
  });

  test('two taps 150 ms apart score one point', async () => {
    await openLiveMatch();

    await pressControl('Point to Maya', { delayMs: 150 });
    await pressControl('Point to Tom');

    expect(getShownScore()).toBe('15-0');
  });

  test('Undo is disabled until there is a point to take back', async () => {
    await openLiveMatch({ log: 'serve:B' });

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a tiebreak scored to 7-5 records the set as 7-6', async () => {
    await openLiveMatch({ log: 'AAAABBBB*6 AB*5 A' });

    await pressControl('Point to Maya');

    expect(screen.getByTestId('sets-A')).toHaveTextContent('Maya70');
    expect(screen.getByTestId('sets-B')).toHaveTextContent('Tom60');
  });

  test('a badminton rally at 29-29 wins the game 30-29', async () => {
    await openLiveMatch({ sport: 'badminton', log: 'AB*29' });

    await pressControl('Point to Maya');

    expect(screen.getByTestId('sets-A')).toHaveTextContent('Maya300');
    expect(screen.getByTestId('sets-B')).toHaveTextContent('Tom290');
  });
});

describe('prompts', () => {
  test('a break point is shown in the zone of the receiver', async () => {
    await openLiveMatch({ log: 'BBB' });

    expect(within(getZone('Tom')).getByText('Break point')).toBeOnTheScreen();
  });

  test('"Change ends" is shown until the next rally', async () => {
    await openLiveMatch({ log: 'AAAA' });
    expect(screen.getByText('Change ends')).toBeOnTheScreen();

    await pressControl('Point to Tom');

    expect(screen.queryByText('Change ends')).toBeNull();
  });

  test('pickleball doubles shows the partner who serves and the call', async () => {
    await openLiveMatch({ sport: 'pickleball', format: 'doubles', log: 'BBA' });

    expect(getZone('Tom & Jon')).toHaveTextContent(/Jon · right.*1-0-2/);
  });

  test('volleyball asks who serves before the deciding set', async () => {
    await openLiveMatch({ sport: 'volleyball', format: 'team', log: 'A*50 B*50' });

    await pressControl('Tom');

    expect(getZone('Tom')).toHaveTextContent(/Serving/);
  });
});

describe('basketball', () => {
  test('a zone adds 1, 2 or 3 points', async () => {
    await openLiveMatch({ sport: 'basketball', format: 'team' });

    await pressControl('Add 3 to Maya');
    await pressControl('Add 1 to Maya');
    await pressControl('Add 2 to Tom');

    expect(getShownScore()).toBe('4-2');
  });

  test('ending the last quarter level starts overtime', async () => {
    await openLiveMatch({ sport: 'basketball', format: 'team', log: 'AB end*3' });

    await pressControl('End period');

    expect(screen.getByRole('heading', { name: /Overtime/ })).toBeOnTheScreen();
  });

  test('a double tap on the last End period does not confirm the result', async () => {
    await openLiveMatch({ sport: 'basketball', format: 'team', log: 'A end*3' });

    await pressControl('End period', { delayMs: 150 });
    await pressControl('Confirm result');

    expect(screen.getByText('Maya wins')).toBeOnTheScreen();
  });
});

test('a double tap on Undo removes one point', async () => {
  await openLiveMatch({ log: 'AAA' });

  await pressControl('Undo', { delayMs: 150 });
  await pressControl('Undo');

  expect(getShownScore()).toBe('30-0');
});

describe('result', () => {
  test('Undo on the result returns to match point', async () => {
    await openLiveMatch({ log: 'A*24 AAAABBBB*4 AAAA AABB A' });
    await pressControl('Point to Maya');
    expect(screen.getByText('Maya wins')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(getShownScore()).toBe('40-30');
    expect(getZone('Maya')).toHaveTextContent(/Match point/);
    expect(getZone('Tom')).toHaveTextContent(/Serving/);
  });

  test('Confirm result submits the match and opens its summary', async () => {
    const { app, matchId, getServerMatch } = await openLiveMatch({ log: 'A*48' });

    await pressControl('Confirm result');
    await advanceTime(5000);

    expect(app.getPathname()).toBe(`/matches/${matchId}`);
    expect(getServerMatch()).toMatchObject({ status: 'awaitingConfirm', winner: 'A', endReason: 'completed' });
  });
});

test('an opponent who opens Live scoring is sent to the summary', async () => {
  const { app, server, tom, matchId, url } = await openLiveMatch();
  app.unmount();

  const opponentApp = await renderApp({ server, user: tom, url });
  await advanceTime(1000);

  expect(opponentApp.getPathname()).toBe(`/matches/${matchId}`);
});

test('Home shows the new score after leaving Live scoring', async () => {
  const { app } = await openLiveMatch({ sport: 'squash', log: 'A*6 B*3' });
  await pressControl('Point to Maya');

  await pressControl('Leave scoring');

  expect(app.getPathname()).toBe('/');
  expect(screen.getAllByLabelText(/7–3/)).not.toHaveLength(0);
});
