import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormatControl } from '@/components/FormatControl';
import { FormScreen } from '@/components/FormScreen';
import { ListCard } from '@/components/ListCard';
import { getSideNames } from '@/components/match/matchSides';
import { SideCards } from '@/components/players/SideCards';
import { changeFormat, isSideComplete } from '@/components/players/sideSizes';
import { ScoringOptionsRow } from '@/components/scoringOptions/ScoringOptionsRow';
import { Stack } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { TypedScoreSheet } from '@/components/typedScore/TypedScoreSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { mapSides, SIDES } from '@/scoring';
import { useRecentMatches } from '@/session/useRecentMatches';
import { type MatchSetup, type TypedResult, useMatchActions } from '@/sync';

import { ContextRow } from './ContextRow';
import { FirstServerRow } from './FirstServerRow';
import { changeSport, hasAddedPlayer, hasGuest, type MatchDraft, toMatchSetup } from './matchDraft';
import { SportField } from './SportField';
import { type NewMatchParams, useInitialDraft } from './useInitialDraft';

const formSchema = z.object({
  draft: z
    .custom<MatchDraft>()
    .refine(({ format, sides }) => SIDES.every((side) => isSideComplete(format, sides[side]))),
});

export type NewMatchScreenProps = {
  params: NewMatchParams;
  rematchOf?: MatchSetup;
  /** Shown under the options of a match that will be rated. */
  renderPreview?: (setup: MatchSetup) => ReactNode;
};

export function NewMatchScreen({ params, rematchOf, renderPreview }: NewMatchScreenProps): ReactNode {
  const { t } = useTranslation(['newMatch', 'matchSetup']);
  const actions = useMatchActions();
  const { matches: recentMatches } = useRecentMatches();
  const typedScoreSheet = useDisclosure();
  const [hasTypedScore, setHasTypedScore] = useState(false);
  // Kept from the first render, so that data arriving later does not count as unsaved input.
  const [initialDraft] = useState(useInitialDraft(params, rematchOf));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { draft: initialDraft },
  });
  const { field, fieldState } = useController({ control, name: 'draft' });
  const draft = field.value;
  const setDraft: (next: MatchDraft) => void = field.onChange;

  const { sport, format, options, sides } = draft;
  const isRatable = !hasGuest(draft);
  const setup = toMatchSetup(draft);
  const sideNames = mapSides((side) => getSideNames(setup)[side] || t(`matchSetup:players.side${side}`));

  function startScoring(): void {
    const matchId = actions.createMatch({ ...setup, firstServer: draft.firstServer });
    router.replace(`/matches/${matchId}/score`);
  }

  function saveTypedResult(result: TypedResult): void {
    typedScoreSheet.close();
    router.replace(`/matches/${actions.createTypedMatch(setup, result)}`);
  }

  return (
    <FormScreen
      hasUnsavedInput={hasTypedScore || hasAddedPlayer(draft, initialDraft)}
      title={t('title')}
      footer={
        <Stack gap="xs">
          <FieldError message={fieldState.error && t(`incompleteSides.${format}`)} />
          <Button icon="play" label={t('start')} onPress={handleSubmit(startScoring)} />
          <Button variant="text" size="small" label={t('enterScore')} onPress={handleSubmit(typedScoreSheet.open)} />
        </Stack>
      }
    >
      <SportField value={sport} onChange={(next) => setDraft(changeSport(draft, next, recentMatches))} />
      <FormatControl value={format} onChange={(next) => setDraft(changeFormat(draft, next))} />
      <SideCards sport={sport} format={format} sides={sides} onChange={(next) => setDraft({ ...draft, sides: next })} />
      <ListCard>
        <ScoringOptionsRow sport={sport} value={options} onChange={(next) => setDraft({ ...draft, options: next })} />
        {options.kind !== 'periods' && (
          <FirstServerRow
            sideNames={sideNames}
            value={draft.firstServer}
            onChange={(firstServer) => setDraft({ ...draft, firstServer })}
          />
        )}
        <ContextRow value={draft.context} onChange={(context) => setDraft({ ...draft, context })} />
        <SwitchRow
          icon="chart-line"
          title={t('rated.title')}
          subtitle={isRatable ? t(draft.rated ? 'rated.on' : 'rated.off') : t('matchSetup:players.guestHint')}
          value={draft.rated && isRatable}
          isDisabled={!isRatable}
          onValueChange={(rated) => setDraft({ ...draft, rated })}
        />
      </ListCard>
      {isRatable && formSchema.safeParse({ draft }).success && renderPreview?.(setup)}
      <TypedScoreSheet
        key={sport}
        isOpen={typedScoreSheet.isOpen}
        onClose={typedScoreSheet.close}
        sport={sport}
        options={options}
        sideNames={sideNames}
        onSubmit={saveTypedResult}
        onDirtyChange={setHasTypedScore}
      />
    </FormScreen>
  );
}
