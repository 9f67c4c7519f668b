import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LadderDetail } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { LadderHero } from './LadderHero';
import { LadderMenu } from './LadderMenu';
import { MoveList } from './MoveList';
import { PositionList } from './PositionList';

const SECTION_NAMES = ['positions', 'challenges', 'moves'] as const;

type Props = { ladder: LadderDetail; renderChallenges: (header: ReactNode) => ReactNode };

export function LadderScreen({ ladder, renderChallenges }: Props): ReactNode {
  const { t } = useTranslation('ladders');
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('positions');
  const header = (
    <>
      <LadderHero ladder={ladder} />
      <SegmentedControl
        options={SECTION_NAMES.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={sectionName}
        onChange={setSectionName}
      />
    </>
  );
  return (
    <Screen title={ladder.name} isScrollable={false} headerRight={<LadderMenu ladder={ladder} />}>
      {sectionName === 'positions' && <PositionList ladder={ladder} header={header} />}
      {sectionName === 'challenges' && renderChallenges(header)}
      {sectionName === 'moves' && <MoveList ladderId={ladder.id} header={header} />}
    </Screen>
  );
}
