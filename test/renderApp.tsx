import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { client } from '@/api/generated/client.gen';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { createSessionStore } from '@/session/sessionStore';

import { createFakeServices } from './fakeServices';
import type { createInMemoryServer } from './server';

type Options = {
  server: ReturnType<typeof createInMemoryServer>;
  /** The signed-in user. Without one, the app opens on whatever session `services` and AsyncStorage hold. */
  user?: { id: string; token: string };
  url?: string;
  services?: Partial<Services>;
};

/** Renders the whole app against the in-memory server, on fake timers. */
export async function renderApp({ server, user, url = '/', services: overrides }: Options) {
  const services = { ...createFakeServices(), ...overrides };
  client.setConfig({ adapter: server.adapter });
  if (user) {
    await createSessionStore(services.tokenStorage).getState().startSession({ accountId: user.id, token: user.token });
  }
  const result = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return Object.assign(result, { services });
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
