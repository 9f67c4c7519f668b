import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDefaultOptions } from '@/scoring';
import { renderApp } from '@test/renderApp';
import { parseScore } from '@test/scoreNotation';
import { createInMemoryServer } from '@test/server';

test('editing a disputed result from another device sends it back for confirmation', async () => {
  const server = createInMemoryServer();
  const maya = server.addUser({ displayName: 'Maya Okafor' });
  const tom = server.addUser({ displayName: 'Tom Lindqvist' });
  server.addClub({ name: 'Riverside', members: [maya, tom] });
  const sets = parseScore(getDefaultOptions('tennis'), '6-3 6-4');
  const matchId = server.addMatch({ creator: maya, sideA: [maya], sideB: [tom], status: 'disputed', sets });
  await renderApp({ server, user: maya, url: `/matches/${matchId}/edit` });

  fireEvent.changeText(await screen.findByLabelText('Set 2, Tom Lindqvist'), '2');
  fireEvent.press(screen.getByRole('button', { name: 'Save result' }));

  await waitFor(() =>
    expect(server.getMatch(matchId, maya)).toMatchObject({
      status: 'awaitingConfirm',
      sets: [{ gamesB: 3 }, { gamesB: 2 }],
    }),
  );
});
