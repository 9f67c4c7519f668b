import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { createOpponents } from './summaryHelpers';

test('Home shows the claimed score from the user’s side, and Confirm leads to the rating change', async () => {
  const { server, tom, result } = createOpponents();
  server.addMatch(result);
  await renderApp({ server, user: tom });
  expect(await screen.findByText('Maya says you lost 4–6, 3–6')).toBeOnTheScreen();
  expect(screen.getByText('Tennis · confirms itself in 3 days')).toBeOnTheScreen();

  await pressButton('Confirm');

  expect(await screen.findByLabelText('Tom Hartley, rating 1180, −20')).toBeOnTheScreen();
});

test('a failed confirmation is reported, and the result stays to confirm', async () => {
  const { server, tom, result } = createOpponents();
  server.addMatch(result);
  await renderApp({ server, user: tom });
  await screen.findByText(/^Maya says/);
  server.network.isOffline = true;

  await pressButton('Confirm');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('Home leads the scorer of a disputed result to the reason', async () => {
  const { server, maya, tom, result } = createOpponents();
  server.disputeMatch(server.addMatch(result), tom, 'It was 7–5');
  await renderApp({ server, user: maya });

  fireEvent.press(await screen.findByLabelText('Maya Okafor against Tom Hartley, 6–4, 6–3'));

  expect(await screen.findByText('Tom disputed this result')).toBeOnTheScreen();
  expect(screen.getByText('“It was 7–5”')).toBeOnTheScreen();
});
