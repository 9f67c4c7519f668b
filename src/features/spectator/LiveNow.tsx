import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listLiveMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MatchCard } from '@/components/match';
import { SectionHeader } from '@/components/SectionHeader';
import { useCurrentClub } from '@/session/currentClub';
import { toMatchView } from '@/sync';

const COLLAPSED_MATCH_COUNT = 2;

/** The matches that others are playing in the current club. Renders nothing when there are none. */
export function LiveNow(): ReactNode {
  const { club } = useCurrentClub();
  return club && <ClubLiveMatches key={club.id} clubId={club.id} />;
}

function ClubLiveMatches({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation(['spectator', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = useQuery(listLiveMatchesOptions({ path: { id: clubId } })).data?.results ?? [];
  const shownMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT);
  const expandAction = { label: t('common:actions.seeAll'), onPress: () => setIsExpanded(true) };

  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('liveNow')}
        icon="access-point"
        action={shownMatches.length < matches.length ? expandAction : undefined}
      />
      {shownMatches.map((match) => (
        <MatchCard key={match.id} match={toMatchView(match)} />
      ))}
    </>
  );
}
