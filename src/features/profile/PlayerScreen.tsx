import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { Person, PlayerProfile } from '@/api/generated';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusPill } from '@/components/StatusPill';
import { getFirstName } from '@/format/names';
import { useCurrentUser } from '@/session/currentUser';
import { usePeople } from '@/session/usePeople';

import { ProfileHeader } from './ProfileHeader';
import { usePlayerProfile } from './profileQueries';
import { ProfileSkeleton } from './ProfileSkeleton';
import { SportSections } from './SportSections';

function PlayButtons({ playerId }: { playerId: string }): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('scoreMatch')}
        onPress={() => router.push(`/matches/new?opponentId=${playerId}`)}
      />
      <Button
        icon="sword-cross"
        label={t('challenge')}
        onPress={() => router.push(`/challenges/new?toId=${playerId}`)}
      />
    </ButtonRow>
  );
}

function PlayerRecord({ profile, actions }: { profile: PlayerProfile; actions: ReactNode }): ReactNode {
  const { t } = useTranslation('profile');
  const { player, sports, streakWeeks } = profile;
  const emptyMessage = t('playerEmpty.message', { name: getFirstName(player.displayName) });

  return (
    <>
      <ProfileHeader
        player={player}
        sports={sports}
        pill={streakWeeks > 1 && <StatusPill tone="warning" icon="fire" label={t('streak', { count: streakWeeks })} />}
      />
      {actions}
      <SportSections
        profile={profile}
        empty={<MessageCard icon="chart-line" title={t('playerEmpty.title')} message={emptyMessage} />}
      />
    </>
  );
}

type Props = {
  playerId: string;
  /** Other features' controls, shown below the player's name. */
  renderActions: (player: Person) => ReactNode;
  /** Other features' sections, shown below the selected sport. */
  renderSections: (profile: PlayerProfile) => ReactNode;
};

/** Any player's profile. It offers a match only with someone whom the user may name in one. */
export function PlayerScreen({ playerId, renderActions, renderSections }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const queryClient = useQueryClient();
  const isOtherPlayer = useCurrentUser().id !== playerId;
  const isAvailable = usePeople().data?.some(({ id }) => id === playerId);
  const query = usePlayerProfile(playerId);

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title={t('playerTitle')}>
        <MessageCard icon="account-off-outline" title={t('missing.title')} message={t('missing.message')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('playerTitle')}
      footer={isOtherPlayer && isAvailable && <PlayButtons playerId={playerId} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <>
            <PlayerRecord profile={profile} actions={renderActions(profile.player)} />
            {renderSections(profile)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
