import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/Hero';
import { formatMatchCaption, joinCaption } from '@/components/match/matchCaptions';
import { MatchScoreboard } from '@/components/match/MatchScoreboard';
import { MatchStatusPill } from '@/components/match/MatchStatusPill';
import { formatDuration } from '@/format/dates';
import { useCurrentUser } from '@/session/currentUser';
import type { MatchView } from '@/sync';

import { formatHeadline } from './headline';

const MIN_SHOWN_DURATION_MS = 60_000;

export function ResultHero({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const user = useCurrentUser();
  const durationMs = match.endedAt ? Date.parse(match.endedAt) - Date.parse(match.startedAt) : 0;

  return (
    <Hero
      overline={joinCaption(
        formatMatchCaption(match),
        durationMs >= MIN_SHOWN_DURATION_MS && formatDuration(durationMs),
      )}
      title={formatHeadline(t, match, user.id)}
      trailing={<MatchStatusPill match={match} />}
    >
      <MatchScoreboard match={match} size="large" />
    </Hero>
  );
}
