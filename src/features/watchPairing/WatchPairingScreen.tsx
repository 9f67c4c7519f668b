import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listWatches } from '@/api/generated';
import { listWatchesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { Hero } from '@/components/Hero';
import { ListCard } from '@/components/ListCard';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

import { PairingForm } from './PairingForm';
import { WatchRow } from './WatchRow';

export function WatchPairingScreen(): ReactNode {
  const { t } = useTranslation('watchPairing');
  const watchesQuery = useQuery({ queryKey: listWatchesQueryKey(), queryFn: () => fetchAllRows(listWatches) });

  return (
    <Screen title={t('title')} onRefresh={watchesQuery.refetch}>
      <Hero overline={t('overline')} title={t('heading')}>
        <Text variant="bodySmall" tone="muted">
          {t('introduction')}
        </Text>
      </Hero>
      <SectionHeader icon="link-variant" title={t('form.title')} />
      <PairingForm />
      <QueryView
        query={watchesQuery}
        skeleton={<ListSkeleton rowCount={1} />}
        isEmpty={(watches) => watches.length === 0}
      >
        {(watches) => (
          <>
            <SectionHeader icon="watch" title={t('list.title')} />
            <ListCard>
              {watches.map((watch) => (
                <WatchRow key={watch.id} watch={watch} />
              ))}
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
