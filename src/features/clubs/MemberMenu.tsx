import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { changeMemberRole, type Club, type ClubMember, removeMember } from '@/api/generated';
import { INLINE_ERROR } from '@/api/queryClient';
import { ActionSheet } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { IconName } from '@/components/Icon';

import { getMemberActions, type MemberAction } from './clubRoles';

const ACTION_ICONS: Record<MemberAction, IconName> = {
  organiser: 'shield-account-outline',
  member: 'account-outline',
  owner: 'crown-outline',
  remove: 'account-remove-outline',
};

type Choice = { member: ClubMember; action: MemberAction };

function MemberActionDialog({ club, member, action, onClose }: Choice & { club: Club; onClose(): void }): ReactNode {
  const { t } = useTranslation('clubs');
  const path = { id: club.id, user_id: member.user.id };
  const mutation = useMutation({
    ...INLINE_ERROR,
    mutationFn: (): Promise<unknown> =>
      action === 'remove' ? removeMember({ path }) : changeMemberRole({ path, body: { role: action } }),
    onSuccess: onClose,
  });

  return (
    <ConfirmDialog
      isOpen
      onClose={onClose}
      title={t(`members.actions.${action}.title`, { name: member.user.displayName })}
      message={t(`members.actions.${action}.message`, { club: club.name })}
      confirmLabel={t(`members.actions.${action}.label`)}
      isDestructive={action === 'remove' || action === 'owner'}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate()}
    />
  );
}

type Props = { club: Club; member: ClubMember | null; onClose(): void };

/** The organiser's actions on `member`, each confirmed first. The sheet is closed while `member` is null. */
export function MemberMenu({ club, member, onClose }: Props): ReactNode {
  const { t } = useTranslation('clubs');
  const [choice, setChoice] = useState<Choice | null>(null);

  if (choice) return <MemberActionDialog {...choice} club={club} onClose={() => setChoice(null)} />;
  if (!member) return null;
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={member.user.displayName}
      actions={getMemberActions(club.role, member.role).map((action) => ({
        label: t(`members.actions.${action}.label`),
        icon: ACTION_ICONS[action],
        isDestructive: action === 'remove',
        onPress: () => setChoice({ member, action }),
      }))}
    />
  );
}
