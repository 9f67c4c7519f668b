import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { Invite } from '@/api/generated';
import { getInviteOptions, joinClubMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Hero } from '@/components/Hero';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

import { ClubIdentity } from './ClubIdentity';
import { openJoinedClub } from './clubNavigation';

function Invitation({ invite, code }: { invite: Invite; code: string }): ReactNode {
  const { t } = useTranslation('clubs');
  const join = useMutation({ ...joinClubMutation(), onSuccess: openJoinedClub });

  return (
    <>
      <Hero overline={t('join.overline')}>
        <ClubIdentity club={invite} />
      </Hero>
      <Text tone="muted">{t(invite.hasJoined ? 'join.alreadyJoined' : 'join.privacy')}</Text>
      {invite.hasJoined ? (
        <Button label={t(`join.open.${invite.kind}`)} onPress={() => router.replace(`/clubs/${invite.id}`)} />
      ) : (
        <Button
          label={t(`join.accept.${invite.kind}`)}
          isLoading={join.isPending}
          onPress={() => join.mutate({ body: { inviteCode: code } })}
        />
      )}
    </>
  );
}

/** Where an invite link leads. Opening a link never joins by itself. */
export function InvitationScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('clubs');
  const query = useQuery(getInviteOptions({ path: { code } }));

  return (
    <Screen title={t('join.previewTitle')}>
      {hasErrorCode(query.error, 'invite_not_found') ? (
        <MessageCard
          icon="link-variant-off"
          tone="warning"
          title={t('join.invalidTitle')}
          message={t('join.invalidMessage')}
          action={{ label: t('join.enterCode'), onPress: () => router.replace('/clubs/join') }}
        />
      ) : (
        <QueryView query={query} skeleton={<CardSkeleton />}>
          {(invite) => <Invitation invite={invite} code={code} />}
        </QueryView>
      )}
    </Screen>
  );
}
