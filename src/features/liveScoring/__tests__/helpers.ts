import { fireEvent, screen } from '@testing-library/react-native';

import { getDefaultOptions, type MatchFormat, type ScoringOptions, type Sport } from '@/scoring';
import { advanceTime, renderApp } from '@test/renderApp';
import { parseLog } from '@test/scoreNotation';
import { createInMemoryServer } from '@test/server';

type MatchFields = { sport?: Sport; format?: MatchFormat; options?: ScoringOptions; log?: string };

/** Opens Live scoring as Maya, against Tom, after `log` has been scored. */
export async function openLiveMatch({ sport = 'tennis', format = 'singles', options, log = '' }: MatchFields = {}) {
  const server = createInMemoryServer();
  const maya = server.addUser({ displayName: 'Maya' });
  const tom = server.addUser({ displayName: 'Tom' });
  server.addClub({ name: 'Riverside', members: [maya, tom] });
  const at = new Date().toISOString();
  const matchId = server.addMatch({
    creator: maya,
    sideA: format === 'doubles' ? [maya, 'Priya'] : [maya],
    sideB: format === 'doubles' ? [tom, 'Jon'] : [tom],
    status: 'live',
    sport,
    format,
    options: options ?? getDefaultOptions(sport),
    events: parseLog(log).map((action, index) => ({ ...action, seq: index + 1, device: 'phone', at })),
  });
  const url = `/matches/${matchId}/score`;
  const app = await renderApp({ server, user: maya, url });
  await screen.findByRole('button', { name: 'Undo' });
  return { app, server, maya, tom, matchId, url, getServerMatch: () => server.getMatch(matchId, maya) };
}

/** Presses a control, then lets `delayMs` pass, which by default outlasts the tap guard. */
export async function pressControl(name: string | RegExp, { role = 'button', delayMs = 1000 } = {}) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(delayMs);
}

export function getShownScore() {
  return ['A', 'B'].map((side) => screen.getByTestId(`score-${side}`).props.children).join('-');
}

export function getZone(name: string) {
  return screen.getByRole('button', { name: `Point to ${name}` });
}
