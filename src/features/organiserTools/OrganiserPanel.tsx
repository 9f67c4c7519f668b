import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getOrganiserReviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Notice } from '@/components/Notice';
import { formatDate } from '@/format/dates';
import type { MatchView } from '@/sync';

import { OrganiserActions } from './OrganiserActions';

/** Tells everyone what an organiser did to a club's match, and gives an organiser the actions that it allows. */
export function OrganiserPanel({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('organiserTools');
  const { serverMatch } = match;
  const { data: review } = useQuery({
    ...getOrganiserReviewOptions({ path: { id: match.id } }),
    enabled: Boolean(serverMatch?.clubId),
  });
  if (!serverMatch || !review) return null;

  const { lastAction, organiserName, actedAt, availableActions } = review;
  return (
    <>
      {lastAction && actedAt && (
        <Notice
          tone={lastAction === 'voided' ? 'warning' : 'neutral'}
          icon="shield-account-outline"
          message={t(`lastAction.${lastAction}`, {
            name: organiserName ?? t('formerOrganiser'),
            date: formatDate(actedAt),
          })}
        />
      )}
      {availableActions.length > 0 && (
        // The key resets the score form when the result changes.
        <OrganiserActions key={serverMatch.revision} match={serverMatch} actions={availableActions} />
      )}
    </>
  );
}
