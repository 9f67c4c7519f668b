import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { canUndo, getLeader, getOpponent, getPlayedSets, SIDES } from '@/scoring';
import { type MatchEnding, useMatchActions } from '@/sync';

import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';

type EndingProps = { model: LiveMatchModel; onClose: () => void };

export function EndingSheet({
  model: { match, state, sideNames },
  onChoose,
  onClose,
}: EndingProps & { onChoose: (ending: MatchEnding) => void }): ReactNode {
  const { t } = useTranslation('liveScoring');
  const hasStarted = canUndo(match.events);
  const leader = getLeader(match.options, getPlayedSets(state));
  // A side that withdraws before the first rally gives a walkover; after it, the side retires.
  const withdrawalReason = hasStarted ? 'retired' : 'walkover';

  const withdrawalActions = SIDES.map((loser): SheetAction => {
    const winner = getOpponent(loser);
    return {
      label: t(`ending.${withdrawalReason}`, { loser: sideNames[loser] }),
      description: t('ending.winnerHint', { winner: sideNames[winner] }),
      icon: hasStarted ? 'bandage' : 'account-off-outline',
      onPress: () => onChoose({ endReason: withdrawalReason, winner }),
    };
  });

  return (
    <ActionSheet
      isOpen
      title={t('ending.title')}
      onClose={onClose}
      actions={[
        hasStarted && {
          label: t('ending.timeUp'),
          description: leader ? t('ending.winnerHint', { winner: sideNames[leader] }) : t('ending.timeUpLevel'),
          icon: 'clock-end',
          isDisabled: !leader,
          onPress: () => onChoose({ endReason: 'timeUp', winner: leader }),
        },
        ...withdrawalActions,
        {
          label: t('ending.abandoned'),
          description: t('ending.abandonedHint'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => onChoose({ endReason: 'abandoned', winner: null }),
        },
      ]}
    />
  );
}

export function EndingDialog({ model, ending, onClose }: EndingProps & { ending: MatchEnding }): ReactNode {
  const { t } = useTranslation('liveScoring');
  const { submitMatch } = useMatchActions();
  const message = ending.winner
    ? t('ending.confirmWinner', { winner: model.sideNames[ending.winner] })
    : t('ending.confirmNoWinner');

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('ending.confirmTitle')}
      message={message}
      confirmLabel={t('ending.confirm')}
      cancelLabel={t('ending.cancel')}
      onConfirm={() => submitMatch(model.match.id, ending)}
      onClose={onClose}
    />
  );
}
