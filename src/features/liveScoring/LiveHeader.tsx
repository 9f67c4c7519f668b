import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlLabel } from '@/components/ControlLabel';
import { goBack } from '@/components/goBack';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { formatDuration } from '@/format/dates';
import type { Sport } from '@/scoring';
import { BAR_MAX_FONT_SCALE } from '@/theme';

import { useSpokenScore } from './preferences';
import { useElapsedTime } from './useElapsedTime';

type LiveHeaderProps = { sport: Sport; setName: string | null; startedAt: string };

const CLOCK_INTERVAL_MS = 15_000;
/** A match that started longer ago was left and resumed, so the elapsed time is not playing time. */
const MAX_SHOWN_DURATION_MS = 6 * 60 * 60 * 1000;

export function LiveHeader({ sport, setName, startedAt }: LiveHeaderProps): ReactNode {
  const { t } = useTranslation(['liveScoring', 'common']);
  const [isSpeechOn, toggleSpeech] = useSpokenScore();
  const elapsedMs = useElapsedTime(startedAt, CLOCK_INTERVAL_MS);
  const duration = elapsedMs < MAX_SHOWN_DURATION_MS && formatDuration(elapsedMs);

  return (
    <Row gap="none">
      <IconButton icon="chevron-down" tone="default" label={t('leave')} onPress={goBack} />
      <ControlLabel role="heading" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} isTabular isFlexible>
        {[t(`common:sports.${sport}`), setName, duration].filter(Boolean).join(' · ')}
      </ControlLabel>
      <IconButton
        icon={isSpeechOn ? 'volume-high' : 'volume-off'}
        tone={isSpeechOn ? 'default' : 'muted'}
        label={t(isSpeechOn ? 'speech.turnOff' : 'speech.turnOn')}
        onPress={toggleSpeech}
      />
    </Row>
  );
}
