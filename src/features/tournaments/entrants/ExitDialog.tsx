import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Entrant } from '@/api/generated';
import { removeEntrantMutation, withdrawEntrantMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '@/components/ConfirmDialog';

import { type DrawModel, getEntrantName } from '../drawModel';
import { useTournamentText } from '../drawText';

type ExitKind = 'withdraw' | 'leave' | 'remove';

export function getExitKind(draw: DrawModel, entrant: Entrant): ExitKind {
  if (draw.tournament.status === 'running') return 'withdraw';
  return entrant === draw.ownEntrant ? 'leave' : 'remove';
}

type Props = { draw: DrawModel; entrant: Entrant; onClose: () => void };

/** Takes an entrant out: removed before the draw, withdrawn after it. */
export function ExitDialog({ draw, entrant, onClose }: Props): ReactNode {
  const t = useTournamentText();
  const kind = getExitKind(draw, entrant);
  const removal = useMutation({ ...removeEntrantMutation(), onSuccess: onClose });
  const withdrawal = useMutation({ ...withdrawEntrantMutation(), onSuccess: onClose });
  const mutation = kind === 'withdraw' ? withdrawal : removal;

  return (
    <ConfirmDialog
      isOpen
      onClose={onClose}
      title={t(`entrants.${kind}Title`, { name: getEntrantName(entrant) })}
      message={t(`entrants.${kind}Message`)}
      confirmLabel={t(`entrants.${kind}`)}
      onConfirm={() => mutation.mutate({ path: { id: draw.tournament.id, entrant_id: entrant.id } })}
      isLoading={mutation.isPending}
      isDestructive
    />
  );
}
