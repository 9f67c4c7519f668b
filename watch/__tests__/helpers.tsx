import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { client } from '@/api/generated/client.gen';
import { getDefaultOptions, SPORT_FORMATS, type Sport } from '@/scoring';
import { createSessionStore } from '@/session/sessionStore';
import { createClubMates } from '@test/clubMates';
import { createFakeServices } from '@test/fakeServices';
import { advanceTime } from '@test/renderApp';
import { parseLog } from '@test/scoreNotation';
import { type InMemoryServer } from '@test/server';

import { WatchApp } from '../WatchApp';

/** Longer than the guard against double taps. */
const TAP_INTERVAL_MS = 400;

/** Long enough for one poll and for the upload queue's longest backoff. */
export const SYNC_DELAY_MS = 60_000;

beforeAll(() => jest.useFakeTimers());

export function createWatchScenario() {
  const { server, maya, tom } = createClubMates();

  /** Adds Maya's match against Tom, as her phone has synced it. */
  function addPhoneMatch({ sport = 'tennis', log = '' }: { sport?: Sport; log?: string } = {}) {
    const at = new Date().toISOString();
    return server.addMatch({
      creator: maya,
      sideA: [maya],
      sideB: [tom],
      sport,
      format: SPORT_FORMATS[sport][0],
      options: getDefaultOptions(sport),
      status: 'live',
      startedAt: at,
      events: parseLog(log).map((action, index) => ({ ...action, seq: index + 1, device: 'phone', at })),
    });
  }

  return { server, maya, tom, addPhoneMatch };
}

/** Renders the watch, paired to `user` if there is one. `restart` closes and reopens it with the same storage. */
export async function renderWatch(server: InMemoryServer, user?: { id: string; token: string }) {
  const { apiUrl, tokenStorage } = createFakeServices();
  client.setConfig({ adapter: server.adapter });
  if (user) await createSessionStore(tokenStorage).getState().startSession({ accountId: user.id, token: user.token });

  async function launch() {
    render(<WatchApp apiUrl={apiUrl} tokenStorage={tokenStorage} storage={AsyncStorage} />);
    await advanceTime(TAP_INTERVAL_MS);
    await advanceTime(TAP_INTERVAL_MS);
  }

  await launch();
  return {
    async restart() {
      screen.unmount();
      await launch();
    },
  };
}

/** Opens a match of Maya's against Tom on her watch. */
export async function openPhoneMatch(options: { sport?: Sport; log?: string } = {}) {
  const scenario = createWatchScenario();
  const id = scenario.addPhoneMatch(options);
  const watch = await renderWatch(scenario.server, scenario.maya);
  await pressButton(/ v Tom/);
  return { ...scenario, ...watch, id, getServerMatch: () => scenario.server.getMatch(id, scenario.maya) };
}

export async function pressButton(name: string | RegExp, delayMs = TAP_INTERVAL_MS) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(delayMs);
}

/** The accessible name of a zone, such as "Point to Maya Okafor, 15, Serving · left". */
export function getZoneLabel(name: string): string {
  return screen.getByRole('button', { name: new RegExp(`^Point to ${name}`) }).props.accessibilityLabel;
}
