import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchFormat } from '@/scoring';

import { SegmentedControl } from './SegmentedControl';

const FORMATS = ['singles', 'doubles'] as const;

type Props = { value: MatchFormat; onChange: (format: MatchFormat) => void };

/** Singles or doubles. A team sport has no choice, so it renders nothing. */
export function FormatControl({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['matchSetup', 'common']);
  if (value === 'team') return null;

  return (
    <SegmentedControl
      label={t('format')}
      options={FORMATS.map((format) => ({ value: format, label: t(`common:formats.${format}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
