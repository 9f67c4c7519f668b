import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import type { Person } from '@/api/generated';
import { listLadderEntriesInfiniteOptions, sendChallengeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { INLINE_ERROR } from '@/api/queryClient';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { PlayerPickerSheet } from '@/components/players/PlayerPickerSheet';
import { toMatchPlayer } from '@/components/players/toMatchPlayer';
import { flattenPages } from '@/components/QueryList';
import { ScoringOptionsRow } from '@/components/scoringOptions/ScoringOptionsRow';
import { SportGrid } from '@/components/SportGrid';
import { Stack } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { useDisclosure } from '@/components/useDisclosure';
import { getDefaultTime, upcomingTimeSchema, WhenRows } from '@/components/WhenRows';
import { getFirstName } from '@/format/names';
import { getDefaultOptions, type ScoringOptions, type Sport, SPORTS } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import { usePeople } from '@/session/usePeople';
import { useRecentMatches } from '@/session/useRecentMatches';

const MESSAGE_MAX_LENGTH = 140;

const formSchema = z.object({
  toId: z.string().min(1),
  sport: z.enum(SPORTS),
  /** Null until the user changes the scoring. */
  options: z.custom<ScoringOptions>().nullable(),
  proposedAt: upcomingTimeSchema,
  message: z.string().trim(),
});

export type NewChallengeParams = { toId?: string; sport?: string; ladderId?: string };

/** A ladder's entries include players whom the people list leaves out, such as blocked ones. */
function useOpponent(toId: string, ladderId = ''): Person | undefined {
  const { data: people = [] } = usePeople();
  const { data: entries } = usePagedQuery({
    ...listLadderEntriesInfiniteOptions({ path: { id: ladderId } }),
    enabled: ladderId !== '',
  });
  return [...people, ...flattenPages(entries).map(({ player }) => player)].find(({ id }) => id === toId);
}

export function NewChallengeScreen({ params }: { params: NewChallengeParams }): ReactNode {
  const { t } = useTranslation(['challenges', 'common']);
  const user = useCurrentUser();
  const picker = useDisclosure();
  const { ladderId } = params;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      toId: params.toId ?? '',
      sport: SPORTS.find((id) => id === params.sport) ?? user.homeSports[0] ?? SPORTS[0],
      options: null,
      proposedAt: getDefaultTime(),
      message: '',
    },
  });
  const [toId, sport, chosenOptions] = useWatch({ control, name: ['toId', 'sport', 'options'] });
  const lastMatch = useRecentMatches().matches.find((match) => match.sport === sport);
  const options = chosenOptions ?? lastMatch?.options ?? getDefaultOptions(sport);
  const opponent = useOpponent(toId, ladderId);
  const mutation = useMutation({
    ...sendChallengeMutation(),
    ...INLINE_ERROR,
    onSuccess: ({ id }) => {
      showToast(t('form.sent'));
      router.replace(`/challenges/${id}`);
    },
  });
  const submitForm = handleSubmit(
    ({ proposedAt, ...fields }) =>
      mutation.mutate({
        body: { ...fields, ladderId, options: ladderId ? undefined : options, proposedAt: proposedAt.toISOString() },
      }),
    // The opponent's row and its error may have scrolled out of view.
    (errors) => errors.toId && picker.open(),
  );
  const stake = opponent && t('stakes.sender', { name: getFirstName(opponent.displayName) });

  function changeSport(next: Sport): void {
    setValue('sport', next);
    setValue('options', null);
  }

  return (
    <FormScreen
      hasUnsavedInput={formState.isDirty}
      title={t('create')}
      footer={
        <Stack gap="xs">
          <FieldError message={mutation.error ? getErrorMessage(mutation.error) : undefined} />
          <Button icon="sword-cross" label={t('form.send')} isLoading={mutation.isPending} onPress={submitForm} />
        </Stack>
      }
    >
      <ListCard>
        <ListRow
          icon={opponent ? undefined : 'account-plus'}
          avatar={opponent && <Avatar id={opponent.id} name={opponent.displayName} photoUrl={opponent.photoUrl} />}
          title={opponent?.displayName ?? t('form.chooseOpponent')}
          subtitle={ladderId ? joinCaption(t(`common:sports.${sport}`), stake) : t('form.opponent')}
          onPress={ladderId ? undefined : picker.open}
        />
      </ListCard>
      <FieldError message={formState.errors.toId && t('form.opponentError')} />
      {!ladderId && (
        <>
          <SportGrid value={sport} onChange={changeSport} />
          <ListCard>
            <ScoringOptionsRow
              sport={sport}
              value={options}
              onChange={(next) => setValue('options', next, { shouldDirty: true })}
            />
          </ListCard>
        </>
      )}
      <Controller
        control={control}
        name="proposedAt"
        render={({ field }) => <WhenRows value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('form.message')}
        placeholder={t('form.messagePlaceholder')}
        maxLength={MESSAGE_MAX_LENGTH}
        hasCounter
        multiline
      />
      <PlayerPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('form.opponent')}
        sport={sport}
        excluded={[toMatchPlayer(user)]}
        isGuestAllowed={false}
        onPick={({ userId }) => setValue('toId', userId ?? '', { shouldValidate: true })}
      />
    </FormScreen>
  );
}
