import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';

import { MatchStoreProvider, useLocalMatch, useMergedMatchViews, useQueueStatus } from '..';
import { createSyncScenario, createDevice, flushPromises, scorePoints, startDevice, submitWin } from './testDevice';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

async function renderWithStore<Value>(store: ReturnType<typeof createDevice>, useValue: () => Value) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <MatchStoreProvider store={store}>{children}</MatchStoreProvider>
  );
  const { result } = renderHook(useValue, { wrapper });
  await act(flushPromises);
  return result;
}

test('useLocalMatch does not re-render for another match', async () => {
  const { server, maya, setup } = createSyncScenario();
  const phone = await startDevice({ server, user: maya });
  const [id, otherId] = [phone.actions.createMatch(setup), phone.actions.createMatch(setup)];
  const useMatch = jest.fn(() => useLocalMatch(id));
  await renderWithStore(phone, useMatch);
  useMatch.mockClear();

  act(() => scorePoints(phone, otherId, 'A'));
  await act(flushPromises);

  expect(useMatch).not.toHaveBeenCalled();
});

test('useMergedMatchViews does not re-render a screen that has lost focus', async () => {
  const { server, maya, setup } = createSyncScenario();
  const phone = await startDevice({ server, user: maya });
  const id = phone.actions.createMatch(setup);
  jest.mocked(useIsFocused).mockReturnValue(false);
  const useViews = jest.fn(() => useMergedMatchViews([]));
  await renderWithStore(phone, useViews);
  useViews.mockClear();

  act(() => scorePoints(phone, id, 'A'));
  await act(flushPromises);

  expect(useViews).not.toHaveBeenCalled();
});

test.each([
  ['reconnecting', NetInfo.addEventListener, 0, { isConnected: true }],
  ['returning to the foreground', AppState.addEventListener, 1, 'active'],
])('%s retries at once', async (_description, addEventListener, listenerIndex, event) => {
  const { server, maya, setup } = createSyncScenario();
  const phone = createDevice({ server, user: maya });
  const status = await renderWithStore(phone, useQueueStatus);
  server.network.isOffline = true;
  act(() => void phone.actions.createMatch(setup));
  await act(flushPromises);
  expect(status.current).toMatchObject({ pendingCount: 1, failure: 'offline' });

  server.network.isOffline = false;
  const listener = jest.mocked<jest.Func>(addEventListener).mock.lastCall?.[listenerIndex];
  listener(event);
  await act(flushPromises);

  expect(status.current).toMatchObject({ pendingCount: 0, failure: null });
});

test('useMergedMatchViews adds unsynced matches, marked, and removes queued deletions', async () => {
  const { server, maya, tom, setup } = createSyncScenario();
  const result = { creator: maya, sideA: [maya], sideB: [tom], startedAt: '2020-01-01T10:00:00Z' };
  const [keptId, deletedId] = [server.addMatch(result), server.addMatch(result)];
  const serverMatches = [keptId, deletedId].flatMap((id) => server.getMatch(id) ?? []);
  server.network.isOffline = true;
  const phone = await startDevice({ server, user: maya });
  const localId = phone.actions.createMatch(setup);
  submitWin(phone, localId);
  phone.actions.deleteMatch(deletedId);

  const views = await renderWithStore(phone, () => useMergedMatchViews(serverMatches));

  expect(views.current).toMatchObject([
    { id: localId, isUnsynced: true, winner: 'A', sets: [{ pointsA: 11 }], createdBy: maya.id },
    { id: keptId, isUnsynced: false },
  ]);
});

test('useMergedMatchViews prefers the server’s copy of a synced match', async () => {
  const { server, maya, setup } = createSyncScenario();
  const phone = await startDevice({ server, user: maya });
  const id = phone.actions.createMatch(setup);
  submitWin(phone, id);
  await flushPromises();
  server.confirmMatch(id);
  const serverMatches = [id].flatMap((matchId) => server.getMatch(matchId) ?? []);

  const views = await renderWithStore(phone, () => useMergedMatchViews(serverMatches));

  expect(views.current).toMatchObject([{ id, status: 'confirmed' }]);
});
