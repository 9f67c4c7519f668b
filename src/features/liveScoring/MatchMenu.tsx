import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { goBack } from '@/components/goBack';
import { DeleteMatchDialog } from '@/components/match/DeleteMatchDialog';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import { SIDES } from '@/scoring';
import { type MatchEnding, useMatchActions } from '@/sync';

import { EndingDialog, EndingSheet } from './EarlyEnding';
import { useZoneSwap } from './preferences';
import { ServerSheet } from './ServerSheet';

/** A `MatchEnding` is the confirmation dialog for that ending. */
export type MenuPage = 'options' | 'server' | 'endings' | 'deletion' | MatchEnding;

type MatchMenuProps = { model: LiveMatchModel; page: MenuPage; onPageChange: (page: MenuPage | null) => void };

export function MatchMenu({ model, page, onPageChange }: MatchMenuProps): ReactNode {
  const close = (): void => onPageChange(null);

  switch (page) {
    case 'options':
      return <OptionsSheet model={model} onPageChange={onPageChange} />;
    case 'server':
      return <ServerSheet model={model} onClose={close} />;
    case 'endings':
      return <EndingSheet model={model} onChoose={onPageChange} onClose={close} />;
    case 'deletion':
      return <DeleteMatchDialog isOpen matchId={model.match.id} onClose={close} onDeleted={goBack} />;
    default:
      return <EndingDialog model={model} ending={page} onClose={close} />;
  }
}

function OptionsSheet({ model: { match, state, sideNames }, onPageChange }: Omit<MatchMenuProps, 'page'>): ReactNode {
  const { t } = useTranslation('liveScoring');
  const { appendEvent, pauseMatch } = useMatchActions();
  const [, toggleZoneSwap] = useZoneSwap(match.id);

  const timeoutActions = SIDES.map((side): SheetAction => ({
    label: t('menu.timeout', { name: sideNames[side] }),
    description:
      state.timeoutCounts[side] > 0 ? t('menu.timeoutCount', { total: state.timeoutCounts[side] }) : undefined,
    icon: 'timer-outline',
    onPress: () => appendEvent(match.id, { type: 'timeout', side }),
  }));

  return (
    <ActionSheet
      isOpen
      title={t('menu.title')}
      onClose={() => onPageChange(null)}
      actions={[
        state.servingSide !== null && {
          label: t('menu.changeServer'),
          icon: 'account-switch',
          onPress: () => onPageChange('server'),
        },
        // In basketball, End period replaces Pause in the control bar.
        match.options.kind === 'periods' &&
          match.status === 'live' && { label: t('controls.pause'), icon: 'pause', onPress: () => pauseMatch(match.id) },
        {
          label: t('menu.swapZones'),
          description: t('menu.swapZonesHint'),
          icon: 'swap-vertical',
          onPress: toggleZoneSwap,
        },
        ...timeoutActions,
        {
          label: t('menu.endEarly'),
          icon: 'flag-checkered',
          isDestructive: true,
          onPress: () => onPageChange('endings'),
        },
        {
          label: t('menu.delete'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => onPageChange('deletion'),
        },
      ]}
    />
  );
}
