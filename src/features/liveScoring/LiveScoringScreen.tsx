import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { DarkScreen } from '@/components/court/DarkScreen';
import { OverlayHost } from '@/components/OverlayHost';
import { isInProgress, useLocalMatch } from '@/sync';

import { LiveMatch } from './LiveMatch';
import { OtherDeviceFollower } from './OtherDeviceFollower';
import { RemoteMatch } from './RemoteMatch';

/** Always dark, for contrast in sunlight. */
export function LiveScoringScreen({ matchId }: { matchId: string }): ReactNode {
  return (
    <DarkScreen>
      <OverlayHost>
        <ScoredMatch matchId={matchId} />
      </OverlayHost>
    </DarkScreen>
  );
}

/** Subscribes below the providers, so that a tap does not render them. Leads to the summary after a submission. */
function ScoredMatch({ matchId }: { matchId: string }): ReactNode {
  const match = useLocalMatch(matchId);
  if (!match) return <RemoteMatch matchId={matchId} />;
  if (!isInProgress(match)) return <Redirect href={`/matches/${matchId}`} />;

  return (
    <>
      <LiveMatch match={match} />
      <OtherDeviceFollower match={match} />
    </>
  );
}
