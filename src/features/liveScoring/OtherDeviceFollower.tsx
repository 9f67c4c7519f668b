import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { MatchDetail } from '@/api/generated';
import { getMatchOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useLiveTopic } from '@/live/liveContext';
import { type LocalMatch, useMatchActions, useMatchSelector } from '@/sync';

/** False when the server has only echoed this device's own events. */
function hasUnseenChange(match: LocalMatch, serverMatch: MatchDetail): boolean {
  if (serverMatch.revision > match.revision) return true;
  const lastEvent = serverMatch.events.at(-1);
  if (!lastEvent) return false;
  const localEvent = match.events[lastEvent.seq - 1];
  return !localEvent || Date.parse(localEvent.at) !== Date.parse(lastEvent.at);
}

/** Copies the watch's points and result into the open match as they arrive, so that the phone can take over. */
export function OtherDeviceFollower({ matchId: id }: { matchId: string }): null {
  const { adoptServerMatch } = useMatchActions();
  const isOnServer = useMatchSelector(id, ({ serverStatus }) => serverStatus !== null) ?? false;
  useLiveTopic(isOnServer ? `match.${id}` : null);
  const { data, dataUpdatedAt } = useQuery({ ...getMatchOptions({ path: { id } }), enabled: isOnServer });
  // Undefined unless the server is ahead, so that this device's own points do not render the component.
  const outdatedSeq = useMatchSelector(id, (match) =>
    !match.isUnsynced && data && hasUnseenChange(match, data) ? match.acknowledgedSeq : undefined,
  );

  // Runs again for each later change, and after a download that a further point has overtaken.
  useEffect(() => {
    // A failed download loses nothing: the next upload detects a diverged log too.
    if (outdatedSeq !== undefined) adoptServerMatch(id).catch(() => undefined);
  }, [outdatedSeq, dataUpdatedAt, adoptServerMatch, id]);

  return null;
}
