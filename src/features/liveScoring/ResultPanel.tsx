import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Celebration } from '@/components/Celebration';
import { Panel, PanelScore } from '@/components/court/Panel';
import type { Side } from '@/scoring';

import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';

export function ResultPanel({ model, winner }: { model: LiveMatchModel; winner: Side }): ReactNode {
  const { t } = useTranslation('liveScoring');
  const winners = model.players[winner];
  // A team's only entry is a person if it has an account, and otherwise the team's name.
  const isOnePerson = model.match.format === 'singles' || (winners.length === 1 && winners[0]?.userId !== null);
  const titleKey = isOnePerson ? 'result.playerWins' : 'result.teamWins';

  return (
    <>
      <Panel icon="trophy" title={t(titleKey, { name: model.sideNames[winner] })} message={t('result.hint')}>
        <PanelScore model={model} />
      </Panel>
      <Celebration />
    </>
  );
}
