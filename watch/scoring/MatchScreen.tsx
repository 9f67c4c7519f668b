import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveMatch } from '@/liveMatch/useLiveMatch';
import { useScoreFeedback } from '@/liveMatch/useScoreFeedback';
import { canUndo } from '@/scoring';
import type { LocalMatch } from '@/sync';
import { useMatchActions } from '@/sync/storeHooks';

import { orderSides } from '../matchText';
import { BasketballZone } from './BasketballZone';
import { MatchMenu } from './MatchMenu';
import { RallyZone } from './RallyZone';
import { ResultScreen } from './ResultScreen';
import { ScoreStrip } from './ScoreStrip';
import { ServerPrompt } from './ServerPrompt';

type Props = { match: LocalMatch; userId: string; onClose(): void };

export function MatchScreen({ match, userId, onClose }: Props): ReactNode {
  const { t } = useTranslation('liveScoring');
  const { undo } = useMatchActions();
  const model = useLiveMatch(match);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useScoreFeedback(model);

  function undoLastEvent(): void {
    if (canUndo(match.events)) undo(match.id);
  }

  const { winner, isTossDue } = model.state;
  if (winner) return <ResultScreen model={model} userId={userId} winner={winner} onUndo={undoLastEvent} />;
  if (isTossDue) {
    return (
      <ServerPrompt
        match={match}
        userId={userId}
        onChoose={(side) => model.recordTap({ type: 'serve', side })}
        cancelLabel={t('controls.undo')}
        onCancel={undoLastEvent}
      />
    );
  }
  if (isMenuOpen)
    return <MatchMenu model={model} userId={userId} onBack={() => setIsMenuOpen(false)} onLeave={onClose} />;

  const Zone = match.options.kind === 'periods' ? BasketballZone : RallyZone;
  const [topSide, bottomSide] = orderSides(match, userId);
  return (
    <>
      <Zone model={model} userId={userId} side={topSide} isTop onUndo={undoLastEvent} />
      <ScoreStrip model={model} userId={userId} onPress={() => setIsMenuOpen(true)} />
      <Zone model={model} userId={userId} side={bottomSide} isTop={false} onUndo={undoLastEvent} />
    </>
  );
}
