import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerProfile } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusPill } from '@/components/StatusPill';
import { useCurrentUser } from '@/session/currentUser';

import { ProfileHeader } from './ProfileHeader';
import { usePlayerProfile } from './profileQueries';
import { ProfileSkeleton } from './ProfileSkeleton';
import { SportSections } from './SportSections';

function AccountLinks({ streakWeeks }: { streakWeeks: number | undefined }): ReactNode {
  const { t } = useTranslation('profile');
  const { isMember } = useCurrentUser();

  return (
    <ListCard>
      <ListRow
        icon="fire"
        title={t('links.streak')}
        value={streakWeeks ? t('links.weekCount', { count: streakWeeks }) : undefined}
        onPress={() => router.push('/streak')}
      />
      <ListRow icon="account-heart-outline" title={t('links.friends')} onPress={() => router.push('/friends')} />
      <ListRow
        icon="star-outline"
        title={t('links.membership')}
        value={t(isMember ? 'member' : 'links.free')}
        onPress={() => router.push('/membership')}
      />
    </ListCard>
  );
}

type Props = {
  /** Other features' sections, shown below the selected sport. */
  renderSections: (profile: PlayerProfile) => ReactNode;
};

/** The user's own profile. Its header and links need no request, so Settings is always within reach. */
export function ProfileScreen({ renderSections }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const query = usePlayerProfile(user.id);
  const empty = (
    <MessageCard
      icon="chart-line"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('scoreMatch'), onPress: () => router.push('/matches/new') }}
    />
  );

  return (
    <Screen
      title={t('title')}
      isTab
      headerRight={
        <IconButton icon="cog-outline" label={t('links.settings')} onPress={() => router.push('/settings')} />
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <ProfileHeader
        player={user}
        sports={query.data?.sports}
        pill={user.isMember && <StatusPill tone="accent" icon="star" label={t('member')} />}
      />
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <>
            <SportSections profile={profile} empty={empty} />
            {renderSections(profile)}
          </>
        )}
      </QueryView>
      <AccountLinks streakWeeks={query.data?.streakWeeks} />
    </Screen>
  );
}
