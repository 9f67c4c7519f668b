import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clampDependentOptions, findPresetId, SCORING_PRESETS, type ScoringOptions, type Sport } from '@/scoring';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { useDisclosure } from '../useDisclosure';
import { OptionFields } from './OptionFields';
import { useOptionsSummary } from './useOptionsSummary';

type Props = { sport: Sport; value: ScoringOptions; onChange: (options: ScoringOptions) => void };

/** A list row that summarises the scoring options and opens their presets and editor. */
export function ScoringOptionsRow({ sport, value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['matchSetup', 'scoring', 'common']);
  const sheet = useDisclosure();
  const summary = useOptionsSummary(value);
  const presetId = findPresetId(sport, value);

  return (
    <>
      <ListRow icon="tune-variant" title={t('options.title')} value={summary} onPress={sheet.open} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('options.title')}
        footer={<Button label={t('common:actions.done')} onPress={sheet.close} />}
      >
        <ChipRow isWrapping>
          {SCORING_PRESETS[sport].map(({ id, options }) => (
            <Chip
              key={id}
              label={t(`scoring:presets.${id}`)}
              isSelected={id === presetId}
              onPress={() => onChange(options)}
            />
          ))}
        </ChipRow>
        <OptionFields options={value} onChange={(options) => onChange(clampDependentOptions(options))} />
      </Sheet>
    </>
  );
}
