import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addFriendMutation,
  getFriendCodeOptions,
  replaceFriendCodeMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR, OFFLINE_CACHE } from '@/api/queryClient';
import { CardSkeleton } from '@/components/CardSkeleton';
import { InviteCodeCard } from '@/components/inviteCodes/InviteCodeCard';
import { InviteCodeForm } from '@/components/inviteCodes/InviteCodeForm';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCurrentUser } from '@/session/currentUser';

import { openFriendsAfterAdding } from './friendNavigation';

const VIEWS = ['own', 'other'] as const;

function OwnFriendCode(): ReactNode {
  const { t } = useTranslation('friends');
  const { displayName } = useCurrentUser();
  const query = useQuery({ ...getFriendCodeOptions(), ...OFFLINE_CACHE });
  const replace = useMutation(replaceFriendCodeMutation());

  return (
    <QueryView query={query} skeleton={<CardSkeleton height={340} />}>
      {({ code }) => (
        <InviteCodeCard
          title={displayName}
          hint={t('add.hint')}
          code={code}
          path="/friends/add"
          formatMessage={(invite) => t('add.message', invite)}
          onReplace={() => replace.mutate({})}
          isReplacing={replace.isPending}
        />
      )}
    </QueryView>
  );
}

export function AddFriendScreen(): ReactNode {
  const { t } = useTranslation('friends');
  const [view, setView] = useState<(typeof VIEWS)[number]>('own');
  const add = useMutation({ ...addFriendMutation(), ...INLINE_ERROR, onSuccess: openFriendsAfterAdding });

  return (
    <Screen title={t('add.title')}>
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`add.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'own' ? (
        <OwnFriendCode />
      ) : (
        <InviteCodeForm
          label={t('add.code')}
          hint={t('add.codeHint')}
          submitLabel={t('add.action')}
          onSubmit={(friendCode) => add.mutateAsync({ body: { friendCode } })}
        />
      )}
    </Screen>
  );
}
