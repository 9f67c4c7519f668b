import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Panel, PanelScore } from '@/components/court/Panel';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type Side, SIDES } from '@/scoring';

import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import { useElapsedTime } from './useElapsedTime';

type BreakPanelProps = { model: LiveMatchModel };

type TimeoutPanelProps = BreakPanelProps & { timeout: { side: Side; at: string }; onEnd: () => void };

export function PausePanel({ model }: BreakPanelProps): ReactNode {
  const { t } = useTranslation('liveScoring');
  const { A, B } = model.scoreboard.pointLabels;

  return (
    <Panel icon="pause" title={t('paused.title', { scoreA: A, scoreB: B })} message={t('paused.message')}>
      <PanelScore model={model} />
    </Panel>
  );
}

function formatStopwatch(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Counts up, because the allowed length differs between sports and leagues. */
export function TimeoutPanel({ model, timeout, onEnd }: TimeoutPanelProps): ReactNode {
  const { t } = useTranslation('liveScoring');
  const elapsedMs = useElapsedTime(timeout.at, 250);

  return (
    <Panel icon="timer-outline" title={t('timeout.title')} message={model.sideNames[timeout.side]}>
      <Text role="timer" variant="displayLarge" tone="primary" align="center" isTabular>
        {formatStopwatch(elapsedMs)}
      </Text>
      <Button variant="accent" icon="play" label={t('timeout.resume')} onPress={onEnd} />
    </Panel>
  );
}

export function TossPanel({ model: { sideNames, recordTap } }: BreakPanelProps): ReactNode {
  const { t } = useTranslation('liveScoring');
  const chooseServer = (side: Side): void => recordTap({ type: 'serve', side });

  return (
    <Panel icon="hand-coin" title={t('toss.title')} message={t('toss.message')}>
      <Stack gap="sm">
        {SIDES.map((side) => (
          <Button key={side} variant="accent" label={sideNames[side]} onPress={() => chooseServer(side)} />
        ))}
        <Button
          variant="secondary"
          label={t('toss.coin')}
          onPress={() => chooseServer(Math.random() < 0.5 ? 'A' : 'B')}
        />
      </Stack>
    </Panel>
  );
}
