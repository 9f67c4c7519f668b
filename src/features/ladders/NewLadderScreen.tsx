import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createLadderMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useCreationId } from '@/api/useCreationId';
import { getDefaultOptions, SPORTS } from '@/scoring';
import { useClubs } from '@/session/currentClub';

import { LadderForm } from './LadderForm';

const DEFAULT_CHALLENGE_RANGE = 3;

export function NewLadderScreen({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation('ladders');
  const sports = useClubs().data?.find(({ id }) => id === groupId)?.sports ?? [...SPORTS];
  const [sport = SPORTS[0]] = sports;
  const ladderId = useCreationId();
  const mutation = useMutation({ ...createLadderMutation(), onSuccess: ({ id }) => router.replace(`/ladders/${id}`) });
  return (
    <LadderForm
      key={sport}
      title={t('list.create')}
      submitLabel={t('form.create')}
      sports={sports}
      defaultValues={{
        name: '',
        sport,
        options: getDefaultOptions(sport),
        challengeRange: DEFAULT_CHALLENGE_RANGE,
        hasForfeits: false,
      }}
      isSaving={mutation.isPending}
      onSubmit={(values) => mutation.mutate({ body: { ...values, id: ladderId, groupId } })}
    />
  );
}
