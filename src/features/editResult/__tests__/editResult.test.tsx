import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDefaultOptions } from '@/scoring';
import { mockBackButton } from '@test/backButton';
import { createClubMates } from '@test/clubMates';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { parseScore } from '@test/scoreNotation';

async function openDisputedResult() {
  const { server, maya, tom } = createClubMates();
  const sets = parseScore(getDefaultOptions('tennis'), '6-3 6-4');
  const matchId = server.addMatch({ creator: maya, sideA: [maya], sideB: [tom], status: 'disputed', sets });
  await renderApp({ server, user: maya, url: `/matches/${matchId}/edit` });
  return { server, maya, matchId, scoreField: await screen.findByLabelText('Set 2, Tom Hartley') };
}

test('editing a disputed result from another device sends it back for confirmation', async () => {
  const { server, maya, matchId, scoreField } = await openDisputedResult();

  fireEvent.changeText(scoreField, '2');
  await pressButton('Save result');

  await waitFor(() =>
    expect(server.getMatch(matchId, maya)).toMatchObject({
      status: 'awaitingConfirm',
      sets: [{ gamesB: 3 }, { gamesB: 2 }],
    }),
  );
});

test('Back leaves an unchanged score without a question', async () => {
  await openDisputedResult();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Score a match' })).toBeOnTheScreen();
});

test('Back leaves a changed score only after the user agrees to discard it', async () => {
  const { scoreField } = await openDisputedResult();
  fireEvent.changeText(scoreField, '2');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Score a match' })).toBeOnTheScreen();
});

test("a changed score survives Android's back button when the user keeps editing", async () => {
  const backButton = mockBackButton();
  const { scoreField } = await openDisputedResult();
  fireEvent.changeText(scoreField, '2');

  backButton.press();
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Set 2, Tom Hartley')).toHaveDisplayValue('2');
});
