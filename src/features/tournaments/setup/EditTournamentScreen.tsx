import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { updateTournamentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { goBack } from '@/components/goBack';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';

import { useDraw } from '../drawQueries';
import { useTournamentText } from '../drawText';
import { toSetupBody, toSetupValues } from './setupForm';
import { SetupFormScreen } from './SetupFormScreen';

export function EditTournamentScreen({ tournamentId }: { tournamentId: string }): ReactNode {
  const t = useTournamentText();
  const query = useDraw(tournamentId);
  const update = useMutation({ ...updateTournamentMutation(), onSuccess: goBack });

  if (!query.data) {
    return (
      <Screen title={t('form.editTitle')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { tournament } = query.data;
  return (
    <SetupFormScreen
      title={t('form.editTitle')}
      submitLabel={t('common:actions.save')}
      defaultValues={toSetupValues(tournament)}
      fixedFormat={tournament.entrantCount > 0 ? tournament.format : undefined}
      isSubmitting={update.isPending}
      onSubmit={(values) => update.mutate({ path: { id: tournamentId }, body: toSetupBody(values) })}
    />
  );
}
