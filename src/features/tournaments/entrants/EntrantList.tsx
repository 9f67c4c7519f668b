import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Entrant } from '@/api/generated';
import { reorderEntrantsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ChipChoice } from '@/components/ChipChoice';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { StatusPill } from '@/components/StatusPill';

import { type DrawModel, getEntrantName } from '../drawModel';
import { type Translate, useTournamentText } from '../drawText';
import { EntrantAvatars } from '../EntrantAvatars';
import { ExitDialog, getExitKind } from './ExitDialog';

type Selection = { entrantId: string; step: 'menu' | 'seed' | 'exit' };

function formatSubtitle(t: Translate, { players }: Entrant): string | undefined {
  if (players.length > 1) return players.map(({ displayName }) => displayName).join(', ');
  return players[0]?.isGuest ? t('common:guest') : undefined;
}

export function EntrantList({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const [selection, setSelection] = useState<Selection | null>(null);
  const selected = draw.entrants.find(({ id }) => id === selection?.entrantId);
  const clearSelection = (): void => setSelection(null);
  const { status, canManage } = draw.tournament;

  function getActions(entrant: Entrant): SheetAction[] {
    const canReseed = canManage && (status === 'draft' || status === 'open');
    const canExit = (canManage || entrant === draw.ownEntrant) && status !== 'complete' && !entrant.isWithdrawn;
    const showStep = (step: Selection['step']) => () => setSelection({ entrantId: entrant.id, step });
    const actions: (SheetAction | false)[] = [
      canReseed && { label: t('entrants.changeSeed'), icon: 'swap-vertical', onPress: showStep('seed') },
      ...entrant.players.map(
        ({ userId, displayName }): SheetAction | false =>
          userId !== null && {
            label:
              entrant.players.length > 1 ? t('entrants.playerProfile', { name: displayName }) : t('entrants.profile'),
            icon: 'account-outline',
            onPress: () => router.push(`/players/${userId}`),
          },
      ),
      canExit && {
        label: t(`entrants.${getExitKind(draw, entrant)}`),
        icon: 'exit-run',
        isDestructive: true,
        onPress: showStep('exit'),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  return (
    <>
      <ListCard>
        {draw.entrants.map((entrant) => (
          <ListRow
            key={entrant.id}
            aria-label={t('entrants.rowLabel', { seed: entrant.seed, name: getEntrantName(entrant) })}
            rank={entrant.seed}
            avatar={<EntrantAvatars entrant={entrant} />}
            title={getEntrantName(entrant)}
            subtitle={formatSubtitle(t, entrant)}
            value={entrant.rating?.toString()}
            isValueStrong
            hasChevron={false}
            trailing={entrant.isWithdrawn && <StatusPill label={t('entrants.withdrawn')} tone="neutral" />}
            isHighlighted={entrant === draw.ownEntrant}
            onPress={
              getActions(entrant).length > 0 ? () => setSelection({ entrantId: entrant.id, step: 'menu' }) : undefined
            }
          />
        ))}
      </ListCard>
      {selected && selection?.step === 'menu' && (
        <ActionSheet isOpen onClose={clearSelection} title={getEntrantName(selected)} actions={getActions(selected)} />
      )}
      {selected && selection?.step === 'seed' && <SeedSheet draw={draw} entrant={selected} onClose={clearSelection} />}
      {selected && selection?.step === 'exit' && <ExitDialog draw={draw} entrant={selected} onClose={clearSelection} />}
    </>
  );
}

/** One tap gives the entrant any seed; those in between move by one. */
function SeedSheet({ draw, entrant, onClose }: { draw: DrawModel; entrant: Entrant; onClose: () => void }): ReactNode {
  const t = useTournamentText();
  const { mutate } = useMutation(reorderEntrantsMutation());

  function moveEntrant(seed: string): void {
    const entrantIds = draw.entrants.filter((other) => other !== entrant).map(({ id }) => id);
    entrantIds.splice(Number(seed) - 1, 0, entrant.id);
    mutate({ path: { id: draw.tournament.id }, body: { entrantIds } });
    onClose();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('entrants.seedTitle', { name: getEntrantName(entrant) })}>
      <ChipChoice
        options={draw.entrants.map(({ seed }) => ({ value: String(seed), label: String(seed) }))}
        value={String(entrant.seed)}
        onChange={moveEntrant}
      />
    </Sheet>
  );
}
