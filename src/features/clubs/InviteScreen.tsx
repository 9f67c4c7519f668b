import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated';
import { replaceInviteCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { InviteCodeCard } from '@/components/inviteCodes/InviteCodeCard';
import { Screen } from '@/components/Screen';

import { canManageClub } from './clubRoles';

export function InviteScreen({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation('clubs');
  const replace = useMutation(replaceInviteCodeMutation());

  return (
    <Screen title={t('invite.title')}>
      <InviteCodeCard
        title={club.name}
        hint={t('invite.hint')}
        code={club.inviteCode}
        path="/join"
        formatMessage={(invite) => t('invite.message', { name: club.name, ...invite })}
        onReplace={canManageClub(club) ? () => replace.mutate({ path: { id: club.id } }) : undefined}
        isReplacing={replace.isPending}
      />
    </Screen>
  );
}
