import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { type PlayerIndex, type ServeAction, type ServerNumber, SIDES } from '@/scoring';
import { useMatchActions } from '@/sync';

import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';

const PLAYER_INDEXES: readonly PlayerIndex[] = [0, 1];
const SERVER_NUMBERS: readonly ServerNumber[] = [1, 2];

/** Every way in which the next rally could be served. */
function listServeActions({ match, state }: LiveMatchModel): ServeAction[] {
  const sideActions = SIDES.map((side): ServeAction => ({ type: 'serve', side }));
  if (match.format !== 'doubles') return sideActions;
  const playerActions = sideActions.flatMap((action) =>
    PLAYER_INDEXES.map((playerIndex) => ({ ...action, playerIndex })),
  );
  // A side-out game always opens with a single server.
  if (state.serverNumber === null || state.gameRallyCount === 0) return playerActions;
  return playerActions.flatMap((action) => SERVER_NUMBERS.map((serverNumber) => ({ ...action, serverNumber })));
}

function isCurrentServe({ state }: LiveMatchModel, { side, playerIndex, serverNumber }: ServeAction): boolean {
  const isSamePlayer = playerIndex === undefined || playerIndex === state.serverIndexes[side];
  const isSameNumber = serverNumber === undefined || serverNumber === state.serverNumber;
  return side === state.servingSide && isSamePlayer && isSameNumber;
}

export function ServerSheet({ model, onClose }: { model: LiveMatchModel; onClose: () => void }): ReactNode {
  const { t } = useTranslation('liveScoring');
  const { appendEvent } = useMatchActions();
  const serveActions = listServeActions(model);

  function formatLabel({ side, playerIndex, serverNumber }: ServeAction): string {
    const player = playerIndex === undefined ? undefined : model.players[side][playerIndex];
    const name = player?.displayName ?? model.sideNames[side];
    return serverNumber ? t(serverNumber === 1 ? 'server.first' : 'server.second', { name }) : name;
  }

  return (
    <OptionSheet
      isOpen
      title={t('server.title')}
      onClose={onClose}
      options={serveActions.map((action, index) => ({ value: index, label: formatLabel(action) }))}
      value={serveActions.findIndex((action) => isCurrentServe(model, action))}
      onChange={(index) => serveActions[index] && appendEvent(model.match.id, serveActions[index])}
    />
  );
}
