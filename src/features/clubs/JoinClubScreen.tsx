import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinClubMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { InviteCodeForm } from '@/components/inviteCodes/InviteCodeForm';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

import { openJoinedClub } from './clubNavigation';

export function JoinClubScreen(): ReactNode {
  const { t } = useTranslation('clubs');
  const join = useMutation({ ...joinClubMutation(), ...INLINE_ERROR, onSuccess: openJoinedClub });

  return (
    <Screen title={t('join.title')}>
      <Hero title={t('join.heading')}>
        <Text tone="muted">{t('join.message')}</Text>
      </Hero>
      <InviteCodeForm
        label={t('join.code')}
        hint={t('join.hint')}
        submitLabel={t('join.action')}
        onSubmit={(inviteCode) => join.mutateAsync({ body: { inviteCode } })}
      />
      <Button variant="text" label={t('none.create')} onPress={() => router.replace('/clubs/new')} />
    </Screen>
  );
}
