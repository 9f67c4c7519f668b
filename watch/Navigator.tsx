import { type ReactNode, useState } from 'react';

import type { LocalMatch, MatchSetup, MatchStore } from '@/sync';
import { isBlocked, isInProgress } from '@/sync/localMatch';
import { useLocalMatches } from '@/sync/storeHooks';

import { KeepAwake } from './components/KeepAwake';
import { HomeScreen } from './home/HomeScreen';
import { usePhoneMatches } from './home/usePhoneMatches';
import { UnpairScreen } from './pairing/UnpairScreen';
import { MatchScreen } from './scoring/MatchScreen';
import { ServerPrompt } from './scoring/ServerPrompt';
import { IssueScreen, LogReplacedScreen } from './syncIssues/IssueScreen';

type Route =
  | { name: 'home' | 'unpair' }
  | { name: 'match' | 'issue'; matchId: string }
  | { name: 'quickMatch'; setup: MatchSetup };

const HOME: Route = { name: 'home' };

function isLiveOnWatch({ status, events }: LocalMatch): boolean {
  return status === 'live' && events.at(-1)?.device === 'watch';
}

/** A swipe closes a Wear OS app, so the app reopens into the match that this watch was scoring. */
function getInitialRoute(matches: LocalMatch[]): Route {
  const liveMatch = matches.find(isLiveOnWatch);
  return liveMatch ? { name: 'match', matchId: liveMatch.id } : HOME;
}

export function Navigator({ store }: { store: MatchStore }): ReactNode {
  const { accountId: userId, actions } = store;
  const matches = useLocalMatches();
  const [route, setRoute] = useState(() => getInitialRoute(matches));
  const match = 'matchId' in route ? matches.find(({ id }) => id === route.matchId) : undefined;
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

  if (route.name === 'unpair') return <UnpairScreen onCancel={goHome} />;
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

  if (route.name === 'match' && match && isInProgress(match)) {
    return (
      <>
        <KeepAwake activityCount={match.events.length} />
        <MatchScreen match={match} userId={userId} onClose={goHome} />
      </>
    );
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
      onUnpair={() => setRoute({ name: 'unpair' })}
    />
  );
}
