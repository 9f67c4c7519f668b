import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RelationshipStatus } from '@/api/generated';
import {
  blockPlayerMutation,
  deleteFriendRequestMutation,
  removeFriendMutation,
  unblockPlayerMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { ActionSheet } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useDisclosure } from '@/components/useDisclosure';

type Props = { playerId: string; name: string; status: RelationshipStatus };

export function PlayerMenu({ playerId, name, status }: Props): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const menu = useDisclosure();
  const removeDialog = useDisclosure();
  const blockDialog = useDisclosure();
  const deleteRequest = useMutation(deleteFriendRequestMutation());
  const remove = useMutation({ ...removeFriendMutation(), onSuccess: removeDialog.close });
  const block = useMutation({ ...blockPlayerMutation(), onSuccess: blockDialog.close });
  const unblock = useMutation(unblockPlayerMutation());
  const path = { id: playerId };

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('player.menu', { name })} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        actions={[
          (status === 'requestSent' || status === 'requestReceived') && {
            label: t(status === 'requestSent' ? 'player.withdraw' : 'player.decline'),
            icon: 'account-cancel-outline',
            onPress: () => deleteRequest.mutate({ path }),
          },
          status === 'friends' && {
            label: t('player.remove'),
            icon: 'account-minus-outline',
            onPress: removeDialog.open,
          },
          {
            label: t('player.report'),
            icon: 'flag-outline',
            onPress: () => router.push({ pathname: '/report', params: { userId: playerId, name } }),
          },
          status === 'blocked'
            ? { label: t('player.unblock'), icon: 'account-check-outline', onPress: () => unblock.mutate({ path }) }
            : { label: t('player.block'), icon: 'cancel', isDestructive: true, onPress: blockDialog.open },
        ]}
      />
      <ConfirmDialog
        isOpen={removeDialog.isOpen}
        onClose={removeDialog.close}
        title={t('player.removeTitle', { name })}
        message={t('player.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        isLoading={remove.isPending}
        onConfirm={() => remove.mutate({ path })}
      />
      <ConfirmDialog
        isOpen={blockDialog.isOpen}
        onClose={blockDialog.close}
        title={t('player.blockTitle', { name })}
        message={t('player.blockMessage')}
        confirmLabel={t('player.block')}
        isDestructive
        isLoading={block.isPending}
        onConfirm={() => block.mutate({ body: { userId: playerId } })}
      />
    </>
  );
}
