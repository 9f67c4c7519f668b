import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Celebration } from '@/components/Celebration';
import { Panel, PanelScore } from '@/components/court/Panel';
import { formatWinner } from '@/liveMatch/scoreText';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import type { Side } from '@/scoring';

export function ResultPanel({ model, winner }: { model: LiveMatchModel; winner: Side }): ReactNode {
  const { t } = useTranslation('liveScoring');

  return (
    <>
      <Panel icon="trophy" title={formatWinner(model, winner)} message={t('result.hint')}>
        <PanelScore model={model} />
      </Panel>
      <Celebration />
    </>
  );
}
