import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { INLINE_ERROR } from '@/api/queryClient';
import { ZonesSkeleton } from '@/components/court/ZonesSkeleton';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useMatchActions, useMatchView } from '@/sync';

type Props = { matchId: string };

/** A match that is not on this device: its scorer takes it over, and anyone else sees its summary. */
export function RemoteMatch({ matchId }: Props): ReactNode {
  const { t } = useTranslation('liveScoring');
  const { query } = useMatchView(matchId);

  return (
    <Screen title={t('title')}>
      <QueryView query={query} skeleton={<ZonesSkeleton />}>
        {({ canScore }) => (canScore ? <TakeOver matchId={matchId} /> : <Redirect href={`/matches/${matchId}`} />)}
      </QueryView>
    </Screen>
  );
}

function TakeOver({ matchId }: Props): ReactNode {
  const { t } = useTranslation(['liveScoring', 'common']);
  const { adoptServerMatch } = useMatchActions();
  const { mutate, error } = useMutation({ mutationFn: adoptServerMatch, ...INLINE_ERROR });

  useEffect(() => mutate(matchId), [mutate, matchId]);

  if (!error) return <ZonesSkeleton />;
  return (
    <MessageCard
      icon="cloud-alert"
      tone="danger"
      title={t('takeOverFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: () => mutate(matchId) }}
    />
  );
}
