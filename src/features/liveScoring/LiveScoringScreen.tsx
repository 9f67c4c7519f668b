import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { DarkScreen } from '@/components/court/DarkScreen';
import { OverlayHost } from '@/components/OverlayHost';
import { isInProgress, useLocalMatch } from '@/sync';

import { LiveMatch } from './LiveMatch';
import { OtherDeviceFollower } from './OtherDeviceFollower';
import { useSpokenScore, useZoneSwap } from './preferences';
import { RemoteMatch } from './RemoteMatch';

/** Always dark, for contrast in sunlight. */
export function LiveScoringScreen({ matchId }: { matchId: string }): ReactNode {
  const [isSpeechOn] = useSpokenScore();
  const [isSwapped] = useZoneSwap(matchId);

  return (
    <DarkScreen>
      <OverlayHost>
        <ScoredMatch matchId={matchId} isSpeechOn={isSpeechOn} isSwapped={isSwapped} />
      </OverlayHost>
    </DarkScreen>
  );
}

type ScoredMatchProps = { matchId: string; isSpeechOn: boolean; isSwapped: boolean };

/** Subscribes below the providers and queries, so that a tap runs neither. Leads to the summary after a submission. */
function ScoredMatch({ matchId, isSpeechOn, isSwapped }: ScoredMatchProps): ReactNode {
  const match = useLocalMatch(matchId);
  if (!match) return <RemoteMatch matchId={matchId} />;
  if (!isInProgress(match)) return <Redirect href={`/matches/${matchId}`} />;

  return (
    <>
      <LiveMatch match={match} isSpeechOn={isSpeechOn} isSwapped={isSwapped} />
      <OtherDeviceFollower matchId={matchId} />
    </>
  );
}
