import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { goBack } from '@/components/goBack';
import { getSideNames } from '@/components/match/matchSides';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { FormScreen } from '@/components/FormScreen';
import { TypedScoreFields } from '@/components/typedScore/TypedScoreFields';
import { useTypedScoreForm } from '@/components/typedScore/useTypedScoreForm';
import { type MatchView, type TypedResult, useLocalMatch, useMatchActions, useMatchView } from '@/sync';

export function EditResultScreen({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation('matchSetup');
  const { match, query } = useMatchView(matchId);
  if (match) return <EditResultForm match={match} />;
  return (
    <Screen title={t('typedScore.editTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function EditResultForm({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSetup');
  const actions = useMatchActions();
  const localMatch = useLocalMatch(match.id);
  const form = useTypedScoreForm(match.options, {
    sets: match.sets,
    endReason: match.endReason ?? 'completed',
    winner: match.winner,
    playedAt: match.startedAt,
  });
  const edit = useMutation({
    mutationFn: async (result: TypedResult) => {
      // The edit must name the revision that the user saw, which this device may not hold.
      const isLocalCurrent = localMatch && localMatch.revision >= (match.serverMatch?.revision ?? 0);
      if (!isLocalCurrent) await actions.adoptServerMatch(match.id);
      actions.editTypedResult(match.id, result);
    },
    onSuccess: goBack,
  });

  return (
    <FormScreen
      hasUnsavedInput={form.isDirty}
      title={t('typedScore.editTitle')}
      footer={
        <Button label={t('typedScore.save')} isLoading={edit.isPending} onPress={() => form.submit(edit.mutate)} />
      }
    >
      {match.events?.some(({ type }) => type === 'point') && (
        <Notice tone="warning" message={t('typedScore.editNotice')} />
      )}
      <TypedScoreFields form={form} sport={match.sport} sideNames={getSideNames(match)} />
    </FormScreen>
  );
}
