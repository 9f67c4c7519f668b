import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated';
import { MessageCard } from '@/components/MessageCard';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useClubs } from '@/session/currentClub';

import { returnToClubsTab } from './clubNavigation';

type Props = { clubId: string; children: (club: Club) => ReactNode };

/** Renders `children` with one of the user's clubs, or a whole screen that says why it cannot. */
export function ClubLoader({ clubId, children }: Props): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const query = useClubs();
  const club = query.data?.find(({ id }) => id === clubId);
  if (club) return children(club);

  // A club that was just created or joined is absent until the list has been refetched.
  const isMissing = query.isSuccess && !query.isFetching;
  return (
    <Screen title={t('common:tabs.clubs')}>
      {isMissing ? (
        <MessageCard
          icon="shield-off-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: () => returnToClubsTab() }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
