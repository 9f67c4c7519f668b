import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import { getShownScore, getZone, openLiveMatch, pressControl } from './helpers';

// Alone in its file: the query cache's write throttle is module state, and would wait on an earlier test's fake timer.
test('the score, server and undo history survive a restart with no network', async () => {
  const { app, server, maya, url } = await openLiveMatch({ log: 'AAAABBBB*3 AAAA A' });
  server.network.isOffline = true;
  await pressControl('Point to Tom');
  await pressControl('Point to Maya');

  app.unmount();
  await renderApp({ server, user: maya, url });
  await screen.findByRole('button', { name: 'Undo' });

  expect(getShownScore()).toBe('30-15');
  expect(getZone('Tom')).toHaveTextContent(/Serving · left/);
  await pressControl('Undo');
  expect(getShownScore()).toBe('15-15');
});
