import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Relationship } from '@/api/generated';
import { getRelationshipOptions, sendFriendRequestMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { StatusPill } from '@/components/StatusPill';
import { useCurrentUser } from '@/session/currentUser';

import { PlayerMenu } from './PlayerMenu';

const STATUS_TONES = { friends: 'primary', requestSent: 'neutral', blocked: 'danger' } as const;

function FriendshipControl({ playerId, relationship }: { playerId: string; relationship: Relationship }): ReactNode {
  const { t } = useTranslation('friends');
  // A request to a player who has already asked accepts theirs.
  const request = useMutation(sendFriendRequestMutation());
  const { status, canRequest } = relationship;

  if (status !== 'none' && status !== 'requestReceived') {
    return <StatusPill tone={STATUS_TONES[status]} label={t(`player.statuses.${status}`)} />;
  }
  if (status === 'none' && !canRequest) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="account-plus-outline"
      label={t(status === 'none' ? 'player.add' : 'player.accept')}
      isLoading={request.isPending}
      onPress={() => request.mutate({ body: { userId: playerId } })}
    />
  );
}

/** Add friend, report and block, for another player's profile. */
export function PlayerActions({ playerId, name }: { playerId: string; name: string }): ReactNode {
  const isCurrentUser = useCurrentUser().id === playerId;
  const { data: relationship } = useQuery({
    ...getRelationshipOptions({ path: { id: playerId } }),
    enabled: !isCurrentUser,
  });
  if (!relationship) return null;

  return (
    <Row justify="space-between">
      <Row>
        <FriendshipControl playerId={playerId} relationship={relationship} />
      </Row>
      <PlayerMenu playerId={playerId} name={name} status={relationship.status} />
    </Row>
  );
}
