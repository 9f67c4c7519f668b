import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MatchCard } from '@/components/match';
import { type MatchView, toMatchView } from '@/sync';

/** The result that another scorer sent first for the context of `match`. A tap opens it to confirm or dispute. */
export function FirstResult({ match }: { match: MatchView }): ReactNode {
  const { data } = useQuery({ ...listMatchesOptions(), refetchOnMount: 'always' });
  const firstResult = data?.results.find(
    ({ id, contextId, status }) => contextId === match.context?.id && id !== match.id && status !== 'abandoned',
  );
  return firstResult && <MatchCard match={toMatchView(firstResult)} />;
}
