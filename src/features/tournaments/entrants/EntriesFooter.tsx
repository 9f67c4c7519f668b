import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openTournamentEntriesMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { toMatchPlayer } from '@/components/players/toMatchPlayer';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/components/useDisclosure';
import { useCurrentUser } from '@/session/currentUser';
import { BAR_MAX_FONT_SCALE } from '@/theme';

import { type DrawModel, MAX_ENTRANT_COUNT, MIN_ENTRANT_COUNT } from '../drawModel';
import { useTournamentText } from '../drawText';
import { AddEntrantSheet } from './AddEntrantSheet';
import { ExitDialog } from './ExitDialog';
import { useAddEntrants } from './useAddEntrants';

export function EntriesFooter({ draw }: { draw: DrawModel }): ReactNode {
  return draw.tournament.canManage ? <OrganiserFooter draw={draw} /> : <MemberFooter draw={draw} />;
}

function OrganiserFooter({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const opening = useMutation(openTournamentEntriesMutation());
  const { id, status } = draw.tournament;
  const missingCount = MIN_ENTRANT_COUNT - draw.entrants.length;

  return (
    <Stack gap="sm">
      {missingCount > 0 && (
        <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('overview.needMore', { count: missingCount })}
        </Text>
      )}
      <ButtonRow>
        {status === 'draft' && (
          <Button
            variant="secondary"
            label={t('overview.openEntries')}
            isLoading={opening.isPending}
            onPress={() => opening.mutate({ path: { id } })}
          />
        )}
        <Button
          label={t('overview.previewDraw')}
          isDisabled={missingCount > 0}
          onPress={() => router.push(`/tournaments/${id}/preview`)}
        />
      </ButtonRow>
    </Stack>
  );
}

function MemberFooter({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const player = toMatchPlayer(useCurrentUser());
  const { id, format } = draw.tournament;
  const sideSheet = useDisclosure();
  const exitDialog = useDisclosure();
  const { addEntrants, isPending } = useAddEntrants(id);
  const isFull = draw.entrants.length >= MAX_ENTRANT_COUNT;

  return (
    <>
      {draw.ownEntrant ? (
        <Button variant="secondary" label={t('overview.leave')} onPress={exitDialog.open} />
      ) : (
        <Button
          label={t(isFull ? 'overview.full' : `overview.enter.${format}`)}
          isDisabled={isFull}
          isLoading={isPending}
          onPress={format === 'singles' ? () => addEntrants([[player]]) : sideSheet.open}
        />
      )}
      {sideSheet.isOpen && <AddEntrantSheet draw={draw} fixedPlayer={player} onClose={sideSheet.close} />}
      {exitDialog.isOpen && draw.ownEntrant && (
        <ExitDialog draw={draw} entrant={draw.ownEntrant} onClose={exitDialog.close} />
      )}
    </>
  );
}
