import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LadderDetail } from '@/api/generated';
import { getLadderOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CardSkeleton } from '@/components/CardSkeleton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';

type Props = { ladderId: string; children: (ladder: LadderDetail) => ReactNode };

/** A whole screen for the ladder's loading and error states, until `children` can draw its own. */
export function LadderLoader({ ladderId, children }: Props): ReactNode {
  const { t } = useTranslation('ladders');
  const query = useQuery(getLadderOptions({ path: { id: ladderId } }));
  if (query.data) return children(query.data);
  return (
    <Screen title={t('title')}>
      <QueryFallback
        query={query}
        skeleton={
          <>
            <CardSkeleton />
            <ListSkeleton />
          </>
        }
      />
    </Screen>
  );
}
