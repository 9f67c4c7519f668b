import { useMutation } from '@tanstack/react-query';
import { nextSaturday } from 'date-fns/nextSaturday';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { createTournamentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useCreationId } from '@/api/useCreationId';
import { useClubs } from '@/session/currentClub';

import { useTournamentText } from '../drawText';
import { createDefaultValues, toSetupBody } from './setupForm';
import { SetupFormScreen } from './SetupFormScreen';

export function NewTournamentScreen({ clubId }: { clubId: string }): ReactNode {
  const t = useTournamentText();
  const club = useClubs().data?.find(({ id }) => id === clubId);
  const tournamentId = useCreationId();
  const creation = useMutation({
    ...createTournamentMutation(),
    onSuccess: ({ id }) => router.replace(`/tournaments/${id}`),
  });

  return (
    <SetupFormScreen
      title={t('form.newTitle')}
      submitLabel={t('form.create')}
      defaultValues={createDefaultValues(club?.sports[0] ?? 'tennis', nextSaturday(new Date()))}
      isSubmitting={creation.isPending}
      onSubmit={(values) => creation.mutate({ body: { ...toSetupBody(values), id: tournamentId, groupId: clubId } })}
    />
  );
}
