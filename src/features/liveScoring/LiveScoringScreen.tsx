import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { OverlayHost } from '@/components/OverlayHost';
import { isInProgress, useLocalMatch } from '@/sync';
import { ThemeProvider } from '@/theme';

import { LiveMatch } from './LiveMatch';
import { OtherDeviceFollower } from './OtherDeviceFollower';
import { RemoteMatch } from './RemoteMatch';

/** Always dark, for contrast in sunlight. Leads to the match summary once a result is submitted. */
export function LiveScoringScreen({ matchId }: { matchId: string }): ReactNode {
  const match = useLocalMatch(matchId);
  if (match && !isInProgress(match)) return <Redirect href={`/matches/${matchId}`} />;

  return (
    <ThemeProvider scheme="dark">
      <OverlayHost>{match ? <LiveMatch match={match} /> : <RemoteMatch matchId={matchId} />}</OverlayHost>
      {match && <OtherDeviceFollower match={match} />}
    </ThemeProvider>
  );
}
