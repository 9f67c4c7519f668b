import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatScorePair } from '@/format/numbers';
import {
  getMaxPointsRange,
  getTiebreakAtGamesRange,
  OPTION_RANGES,
  type PeriodsOptions,
  type PointsOptions,
  type ScoringOptions,
  type SetsOptions,
} from '@/scoring';

import { ChipChoice } from '../ChipChoice';
import { ListCard } from '../ListCard';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';

const DEUCE_RULES = ['advantage', 'goldenPoint', 'starPoint'] as const;
const FINAL_SET_RULES = ['standard', 'advantage', 'tiebreakTo10', 'matchTiebreak'] as const;
const DEFAULT_CAP_MARGIN = 4;
const DEFAULT_RACE_POINTS = 21;
const DEFAULT_PERIOD_COUNT = 4;

type FieldsProps<Options> = { options: Options; onChange: (options: Options) => void };

export function OptionFields({ options, onChange }: FieldsProps<ScoringOptions>): ReactNode {
  if (options.kind === 'sets') return <SetsFields options={options} onChange={onChange} />;
  if (options.kind === 'points') return <PointsFields options={options} onChange={onChange} />;
  return <PeriodsFields options={options} onChange={onChange} />;
}

function BestOfStepper<Options extends { bestOf: number }>({ options, onChange }: FieldsProps<Options>): ReactNode {
  const { t } = useTranslation('matchSetup', { keyPrefix: 'options' });
  return (
    <Stepper
      {...OPTION_RANGES.bestOf}
      label={t('bestOf')}
      value={options.bestOf}
      onChange={(bestOf) => onChange({ ...options, bestOf })}
    />
  );
}

function SetsFields({ options, onChange }: FieldsProps<SetsOptions>): ReactNode {
  const { t } = useTranslation('matchSetup', { keyPrefix: 'options' });
  return (
    <>
      <ListCard>
        <BestOfStepper options={options} onChange={onChange} />
        <Stepper
          {...OPTION_RANGES.gamesPerSet}
          label={t('gamesPerSet')}
          value={options.gamesPerSet}
          onChange={(gamesPerSet) => onChange({ ...options, gamesPerSet, tiebreakAtGames: gamesPerSet })}
        />
        <Stepper
          {...getTiebreakAtGamesRange(options)}
          label={t('tiebreakAtGames')}
          value={options.tiebreakAtGames}
          formatValue={(games) => formatScorePair(games, games)}
          onChange={(tiebreakAtGames) => onChange({ ...options, tiebreakAtGames })}
        />
      </ListCard>
      <ChipChoice
        label={t('deuceRule')}
        options={DEUCE_RULES.map((value) => ({ value, label: t(`deuceRules.${value}`) }))}
        value={options.deuceRule}
        onChange={(deuceRule) => onChange({ ...options, deuceRule })}
      />
      <ChipChoice
        label={t('finalSetRule')}
        options={FINAL_SET_RULES.map((value) => ({ value, label: t(`finalSetRules.${value}`) }))}
        value={options.finalSetRule}
        onChange={(finalSetRule) => onChange({ ...options, finalSetRule })}
      />
    </>
  );
}

function PointsFields({ options, onChange }: FieldsProps<PointsOptions>): ReactNode {
  const { t } = useTranslation('matchSetup', { keyPrefix: 'options' });
  const capRange = getMaxPointsRange(options);
  const defaultCap = Math.min(capRange.min + DEFAULT_CAP_MARGIN, capRange.max);

  function changeTarget(targetPoints: number): void {
    const hasOwnFinalTarget = options.finalTargetPoints !== options.targetPoints;
    onChange({ ...options, targetPoints, ...(!hasOwnFinalTarget && { finalTargetPoints: targetPoints }) });
  }

  return (
    <ListCard>
      <BestOfStepper options={options} onChange={onChange} />
      <Stepper
        {...OPTION_RANGES.targetPoints}
        label={t('targetPoints')}
        value={options.targetPoints}
        onChange={changeTarget}
      />
      {options.bestOf > 1 && (
        <Stepper
          {...OPTION_RANGES.targetPoints}
          label={t('finalTargetPoints')}
          value={options.finalTargetPoints}
          onChange={(finalTargetPoints) => onChange({ ...options, finalTargetPoints })}
        />
      )}
      <SwitchRow
        title={t('winByTwo')}
        value={options.winBy === 2}
        onValueChange={(isOn) => onChange({ ...options, winBy: isOn ? 2 : 1 })}
      />
      <SwitchRow
        title={t('hasCap')}
        value={options.maxPoints !== null}
        onValueChange={(isOn) => onChange({ ...options, maxPoints: isOn ? defaultCap : null })}
      />
      {options.maxPoints !== null && (
        <Stepper
          {...capRange}
          label={t('maxPoints')}
          value={options.maxPoints}
          onChange={(maxPoints) => onChange({ ...options, maxPoints })}
        />
      )}
      <SwitchRow
        title={t('sideOut')}
        value={options.scoringMode === 'sideOut'}
        onValueChange={(isOn) => onChange({ ...options, scoringMode: isOn ? 'sideOut' : 'rally' })}
      />
    </ListCard>
  );
}

function PeriodsFields({ options, onChange }: FieldsProps<PeriodsOptions>): ReactNode {
  const { t } = useTranslation('matchSetup', { keyPrefix: 'options' });
  const raceOptions: PeriodsOptions = { kind: 'periods', periodCount: 1, targetPoints: DEFAULT_RACE_POINTS };
  const timedOptions: PeriodsOptions = { kind: 'periods', periodCount: DEFAULT_PERIOD_COUNT };

  return (
    <ListCard>
      <SwitchRow
        title={t('isRace')}
        value={Boolean(options.targetPoints)}
        onValueChange={(isOn) => onChange(isOn ? raceOptions : timedOptions)}
      />
      {options.targetPoints ? (
        <Stepper
          {...OPTION_RANGES.targetPoints}
          label={t('targetPoints')}
          value={options.targetPoints}
          onChange={(targetPoints) => onChange({ ...options, targetPoints })}
        />
      ) : (
        <Stepper
          {...OPTION_RANGES.periodCount}
          label={t('periodCount')}
          value={options.periodCount}
          onChange={(periodCount) => onChange({ ...options, periodCount })}
        />
      )}
    </ListCard>
  );
}
