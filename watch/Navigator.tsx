import { type ReactNode, useState } from 'react';

import type { LocalMatch, MatchSetup, MatchStore } from '@/sync';
import { isBlocked, isInProgress } from '@/sync/localMatch';
import { useLocalMatches } from '@/sync/storeHooks';

import { HomeScreen } from './home/HomeScreen';
import { usePhoneMatches } from './home/usePhoneMatches';
import { MatchScreen } from './scoring/MatchScreen';
import { ServerPrompt } from './scoring/ServerPrompt';
import { IssueScreen, LogReplacedScreen } from './syncIssues/IssueScreen';

type Route =
  { name: 'home' } | { name: 'match' | 'issue'; matchId: string } | { name: 'quickMatch'; setup: MatchSetup };

const HOME: Route = { name: 'home' };

/** A swipe closes a Wear OS app, so the app reopens into the match that this watch was scoring. */
function getInitialRoute(matches: LocalMatch[]): Route {
  const liveMatch = matches.find(({ status, events }) => status === 'live' && events.at(-1)?.device === 'watch');
  return liveMatch ? { name: 'match', matchId: liveMatch.id } : HOME;
}

export function Navigator({ store }: { store: MatchStore }): ReactNode {
  const { accountId: userId, actions } = store;
  const matches = useLocalMatches();
  const [route, setRoute] = useState(() => getInitialRoute(matches));
  const isReachable = usePhoneMatches(store);
  const goHome = (): void => setRoute(HOME);
  const openMatch = (matchId: string): void => setRoute({ name: 'match', matchId });

  function startQuickMatch(setup: MatchSetup): void {
    const hasServe = setup.options.kind !== 'periods';
    if (hasServe) setRoute({ name: 'quickMatch', setup });
    else openMatch(actions.createMatch(setup));
  }

  const replacedMatch = matches.find(({ syncIssue }) => syncIssue?.kind === 'logReplaced');
  if (replacedMatch) return <LogReplacedScreen matchId={replacedMatch.id} />;

  if (route.name === 'quickMatch') {
    return (
      <ServerPrompt
        match={route.setup}
        userId={userId}
        onChoose={(firstServer) => openMatch(actions.createMatch({ ...route.setup, firstServer }))}
        onCancel={goHome}
      />
    );
  }

  const match = route.name === 'home' ? undefined : matches.find(({ id }) => id === route.matchId);
  if (route.name === 'match' && match && isInProgress(match)) {
    return <MatchScreen match={match} userId={userId} onClose={goHome} />;
  }
  if (route.name === 'issue' && match && isBlocked(match)) {
    return <IssueScreen match={match} userId={userId} onClose={goHome} />;
  }
  return (
    <HomeScreen
      userId={userId}
      isReachable={isReachable}
      onOpenMatch={openMatch}
      onOpenIssue={(matchId) => setRoute({ name: 'issue', matchId })}
      onQuickMatch={startQuickMatch}
    />
  );
}
