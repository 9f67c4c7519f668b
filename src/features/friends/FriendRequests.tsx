import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type FriendRequest, listFriendRequests } from '@/api/generated';
import {
  acceptFriendRequestMutation,
  deleteFriendRequestMutation,
  listFriendRequestsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';

export function useFriendRequests(): UseQueryResult<FriendRequest[]> {
  return useQuery({ queryKey: listFriendRequestsQueryKey(), queryFn: () => fetchAllRows(listFriendRequests) });
}

function RequestRow({ request: { user, isIncoming } }: { request: FriendRequest }): ReactNode {
  const { t } = useTranslation('friends');
  const accept = useMutation(acceptFriendRequestMutation());
  const deletion = useMutation(deleteFriendRequestMutation());
  const isBusy = accept.isPending || deletion.isPending;
  const { id, displayName: name } = user;

  return (
    <ListRow
      avatar={<Avatar name={name} id={id} photoUrl={user.photoUrl} />}
      title={name}
      subtitle={t(isIncoming ? 'requests.incoming' : 'requests.outgoing')}
      onPress={() => router.push(`/players/${id}`)}
      control={
        <Row gap="none">
          <IconButton
            icon="close"
            tone="muted"
            label={t(isIncoming ? 'requests.declineLabel' : 'requests.withdrawLabel', { name })}
            isDisabled={isBusy}
            onPress={() => deletion.mutate({ path: { id } })}
          />
          {isIncoming && (
            <IconButton
              icon="check"
              variant="tint"
              label={t('requests.acceptLabel', { name })}
              isDisabled={isBusy}
              onPress={() => accept.mutate({ path: { id } })}
            />
          )}
        </Row>
      }
    />
  );
}

export function FriendRequests({ requests }: { requests: FriendRequest[] }): ReactNode {
  const { t } = useTranslation('friends');
  const incomingFirst = [...requests].sort((first, second) => Number(second.isIncoming) - Number(first.isIncoming));
  return (
    <>
      <SectionHeader icon="account-clock-outline" title={t('requests.title')} />
      <ListCard>
        {incomingFirst.map((request) => (
          <RequestRow key={request.user.id} request={request} />
        ))}
      </ListCard>
      <SectionHeader icon="account-multiple-outline" title={t('listTitle')} />
    </>
  );
}
