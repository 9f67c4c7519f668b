import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useServices } from '@/services/context';
import { useClubs } from '@/session/currentClub';
import { useCurrentUser } from '@/session/currentUser';
import { useSession } from '@/session/SessionProvider';

import type { Topic } from './frames';
import { createLiveConnection, type LiveConnection } from './liveConnection';
import { LiveContext, useLiveTopic } from './liveContext';
import { createRefetchQueue } from './refetchQueue';
import { applyScoreChange } from './scoreUpdates';
import { getChangeKeys, getTopicKeys } from './staleQueries';

/** Half of the server's limit for one socket, which leaves the rest to matches and tournaments. */
const MAX_CLUB_TOPIC_COUNT = 50;

/** Holds the socket open while the app is in the foreground. A returning network skips the backoff. */
function useForegroundConnection({ connect, disconnect }: LiveConnection): void {
  useEffect(() => {
    const updateConnection = (): void => (AppState.currentState === 'background' ? disconnect() : connect());
    const appStateSubscription = AppState.addEventListener('change', updateConnection);
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => isOnline && updateConnection());
    updateConnection();
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      disconnect();
    };
  }, [connect, disconnect]);
}

function Subscription({ topic }: { topic: Topic }): null {
  useLiveTopic(topic);
  return null;
}

function AccountSubscriptions(): ReactNode {
  const { data: clubs = [] } = useClubs();
  useLiveTopic(`user.${useCurrentUser().id}`);
  return clubs.slice(0, MAX_CLUB_TOPIC_COUNT).map(({ id }) => <Subscription key={id} topic={`club.${id}`} />);
}

/** Keeps the query cache current with the changes to the user's account and clubs, and to each `useLiveTopic`. */
export function LiveProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl, openSocket } = useServices();
  const token = useSession().credentials?.token ?? '';
  const queryClient = useQueryClient();
  const refetchQueue = useMemo(() => createRefetchQueue(queryClient), [queryClient]);
  const connection = useMemo(
    () =>
      createLiveConnection({
        url: `${apiUrl.replace(/^http/, 'ws')}/live`,
        token,
        openSocket,
        onChange(change) {
          const isApplied = change.change === 'score' && applyScoreChange(queryClient, change);
          if (!isApplied) refetchQueue.enqueue(getChangeKeys(change));
        },
        onSubscriptionReply: (topic) => refetchQueue.enqueue(getTopicKeys(topic)),
        // The 401 of this request ends the session, as any other would.
        onUnauthorized: () => refetchQueue.enqueue([getMeQueryKey()]),
      }),
    [apiUrl, token, openSocket, queryClient, refetchQueue],
  );
  useForegroundConnection(connection);
  useEffect(() => refetchQueue.cancel, [refetchQueue]);

  return (
    <LiveContext value={connection}>
      <AccountSubscriptions />
      {children}
    </LiveContext>
  );
}
