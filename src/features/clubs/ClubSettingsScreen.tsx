import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated';
import { deleteClubMutation, leaveClubMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Hero } from '@/components/Hero';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useDisclosure } from '@/components/useDisclosure';

import { ClubIdentity } from './ClubIdentity';
import { returnToClubsTab } from './clubNavigation';
import { canManageClub } from './clubRoles';

function getLeaverKind({ role, memberCount }: Club): 'member' | 'owner' | 'last' {
  if (memberCount === 1) return 'last';
  return role === 'owner' ? 'owner' : 'member';
}

function ExitActions({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const leaveDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  const leave = useMutation({ ...leaveClubMutation(), onSuccess: () => returnToClubsTab() });
  const deletion = useMutation({ ...deleteClubMutation(), onSuccess: () => returnToClubsTab() });
  const { id, name, kind, role } = club;

  return (
    <>
      <ListCard>
        {role !== 'owner' && (
          <ListRow
            icon="flag-outline"
            title={t(`settings.report.${kind}`)}
            onPress={() => router.push({ pathname: '/report', params: { clubId: id, name } })}
          />
        )}
        <ListRow icon="logout" title={t(`settings.leave.${kind}`)} isDestructive onPress={leaveDialog.open} />
        {role === 'owner' && (
          <ListRow
            icon="delete-outline"
            title={t(`settings.delete.${kind}`)}
            isDestructive
            onPress={deleteDialog.open}
          />
        )}
      </ListCard>
      <ConfirmDialog
        isOpen={leaveDialog.isOpen && !leave.isSuccess}
        onClose={leaveDialog.close}
        title={t('settings.leaveTitle', { name })}
        message={t(`settings.leaveMessages.${getLeaverKind(club)}`)}
        confirmLabel={t('settings.leaveConfirm')}
        isDestructive
        isLoading={leave.isPending}
        onConfirm={() => leave.mutate({ path: { id } })}
      />
      <ConfirmDialog
        isOpen={deleteDialog.isOpen && !deletion.isSuccess}
        onClose={deleteDialog.close}
        title={t('settings.deleteTitle', { name })}
        message={t('settings.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ path: { id } })}
      />
    </>
  );
}

export function ClubSettingsScreen({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation('clubs');

  return (
    <Screen title={t(`settings.title.${club.kind}`)}>
      <Hero>
        <ClubIdentity club={club} />
      </Hero>
      <ListCard>
        {canManageClub(club) && (
          <ListRow
            icon="pencil-outline"
            title={t('settings.edit')}
            subtitle={t('settings.editMessage')}
            onPress={() => router.push(`/clubs/${club.id}/edit`)}
          />
        )}
        <ListRow
          icon="qrcode"
          title={t('invite.title')}
          subtitle={t('settings.inviteMessage')}
          onPress={() => router.push(`/clubs/${club.id}/invite`)}
        />
        {club.role === 'owner' && (
          <ListRow
            icon="shield-account-outline"
            title={t('settings.roles')}
            subtitle={t('settings.rolesMessage')}
            onPress={() => router.push(`/clubs/${club.id}?section=members`)}
          />
        )}
      </ListCard>
      <ExitActions club={club} />
    </Screen>
  );
}
