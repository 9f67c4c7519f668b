import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listContextResultsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MatchCard } from '@/components/match';
import { toMatchView } from '@/sync';

/** The result that another scorer sent first for a fixture or challenge. A tap opens it to confirm or dispute. */
export function FirstResult({ contextId }: { contextId: string }): ReactNode {
  const { data } = useQuery({ ...listContextResultsOptions({ query: { contextId } }), refetchOnMount: 'always' });
  const firstResult = data?.results[0];
  return firstResult && <MatchCard match={toMatchView(firstResult)} />;
}
