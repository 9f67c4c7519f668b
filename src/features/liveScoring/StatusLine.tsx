import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlLabel } from '@/components/ControlLabel';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { createStyles, radii, spacing, useTheme } from '@/theme';

import { formatSituation } from '@/liveMatch/scoreText';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';

/** The dead strip between the zones and the controls. Its height is fixed, so the zones never move. */
export function StatusLine({ model }: { model: LiveMatchModel }): ReactNode {
  const { t } = useTranslation('liveScoring');
  const styles = useStyles();
  const { colors } = useTheme();
  const { match, state } = model;
  const situation = state.winner ? null : formatSituation(model);
  const isHintShown = match.status === 'live' && !model.canUndo;

  if (state.isChangeOfEnds) {
    return (
      <Row justify="center" style={[styles.line, styles.changeOfEnds]}>
        <Icon name="swap-vertical" color={colors.onAccent} />
        <ControlLabel variant="bodyStrong" color={colors.onAccent}>
          {[t('status.changeEnds'), situation].filter(Boolean).join(' · ')}
        </ControlLabel>
      </Row>
    );
  }

  const hint = t(match.options.kind === 'periods' ? 'status.basketHint' : 'status.rallyHint');
  return (
    <Row justify="center" style={styles.line}>
      {situation ? (
        <ControlLabel variant="bodyStrong" color={colors.accent}>
          {situation}
        </ControlLabel>
      ) : (
        <ControlLabel variant="bodySmall" color={colors.textMuted}>
          {isHintShown ? hint : ''}
        </ControlLabel>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: 30, marginVertical: spacing.xs + 2 },
  changeOfEnds: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
