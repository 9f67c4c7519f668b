import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode, isNetworkError } from '@/api/errors';

import { goBack } from './goBack';
import { ListSkeleton } from './ListSkeleton';
import { MessageCard } from './MessageCard';
import { Stack } from './Stack';

/** The part of a react-query result that the query wrappers read. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
};

type QueryFallbackProps = { query: QueryState<unknown>; skeleton?: ReactNode };

/** The state of a query that has no data: offline, not found, failed or loading. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const error = query.fetchStatus === 'fetching' ? null : query.error;
  const retry = { label: t('actions.retry'), onPress: () => void query.refetch() };

  if (query.fetchStatus === 'paused' || isNetworkError(error)) {
    return (
      <MessageCard
        icon="wifi-off"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retry}
      />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    const back = { label: t('states.goBack'), onPress: goBack };
    return (
      <MessageCard
        icon="link-variant-off"
        title={t('states.missingTitle')}
        message={getErrorMessage(error)}
        action={back}
      />
    );
  }
  if (error) {
    return (
      <MessageCard
        icon="alert-circle-outline"
        tone="danger"
        title={t('states.errorTitle')}
        message={getErrorMessage(error)}
        action={retry}
      />
    );
  }
  return (
    <Stack accessible role="progressbar" aria-label={t('states.loading')}>
      {skeleton}
    </Stack>
  );
}
