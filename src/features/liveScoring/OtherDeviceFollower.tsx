import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { MatchDetail } from '@/api/generated';
import { getMatchOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useLiveTopic } from '@/live/liveContext';
import { type LocalMatch, useMatchActions } from '@/sync';

/** False when the server has only echoed this device's own events. */
function hasUnseenChange(match: LocalMatch, serverMatch: MatchDetail): boolean {
  if (serverMatch.revision > match.revision) return true;
  const lastEvent = serverMatch.events.at(-1);
  if (!lastEvent) return false;
  const localEvent = match.events[lastEvent.seq - 1];
  return !localEvent || Date.parse(localEvent.at) !== Date.parse(lastEvent.at);
}

/** Copies the watch's points and result into the open match as they arrive, so that the phone can take over. */
export function OtherDeviceFollower({ match }: { match: LocalMatch }): null {
  const { id, acknowledgedSeq, isUnsynced, serverStatus } = match;
  const { adoptServerMatch } = useMatchActions();
  const isOnServer = serverStatus !== null;
  useLiveTopic(isOnServer ? `match.${id}` : null);
  const { data, dataUpdatedAt } = useQuery({ ...getMatchOptions({ path: { id } }), enabled: isOnServer });
  const isBehind = !isUnsynced && data !== undefined && hasUnseenChange(match, data);

  // Runs again for each later change, and after a download that a further point has overtaken.
  useEffect(() => {
    // A failed download loses nothing: the next upload detects a diverged log too.
    if (isBehind) adoptServerMatch(id).catch(() => undefined);
  }, [isBehind, dataUpdatedAt, acknowledgedSeq, adoptServerMatch, id]);

  return null;
}
