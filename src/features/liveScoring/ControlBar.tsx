import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/Button';
import { ControlLabel } from '@/components/ControlLabel';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useTapGuard } from '@/liveMatch/useTapGuard';
import type { ScoreAction, Side } from '@/scoring';
import { useMatchActions } from '@/sync';
import { createStyles, radii, spacing, useIsLargeText, useTheme } from '@/theme';

type ControlBarProps = {
  matchId: string;
  winner: Side | null;
  canUndo: boolean;
  isPaused: boolean;
  hasPeriods: boolean;
  onTap: (action: ScoreAction) => void;
  onOpenMenu: () => void;
};

export function ControlBar(props: ControlBarProps): ReactNode {
  const { matchId, winner, canUndo, isPaused, hasPeriods, onTap, onOpenMenu } = props;
  const { t } = useTranslation('liveScoring');
  const { undo, pauseMatch, resumeMatch, submitMatch } = useMatchActions();
  // A double tap must neither undo two points nor reach Confirm result, which appears where End period was.
  const runGuarded = useTapGuard();

  function getPlayControl(): ControlProps {
    if (isPaused)
      return { label: t('controls.resume'), icon: 'play', isAccent: true, onPress: () => resumeMatch(matchId) };
    if (hasPeriods)
      return { label: t('controls.endPeriod'), onPress: () => runGuarded(() => onTap({ type: 'periodEnd' })) };
    return { label: t('controls.pause'), icon: 'pause', onPress: () => pauseMatch(matchId) };
  }

  return (
    <Row>
      <Control
        label={t('controls.undo')}
        icon="undo-variant"
        isDisabled={!canUndo}
        onPress={() => runGuarded(() => undo(matchId))}
      />
      {winner ? (
        <Control
          label={t('result.confirm')}
          icon="check-bold"
          isAccent
          onPress={() => runGuarded(() => submitMatch(matchId, { endReason: 'completed', winner }))}
        />
      ) : (
        <>
          <Control {...getPlayControl()} />
          <Control label={t('controls.more')} icon="dots-horizontal" onPress={onOpenMenu} />
        </>
      )}
    </Row>
  );
}

type ControlProps = ButtonAction & { isAccent?: boolean; isDisabled?: boolean };

/** Taller and with less padding than `Button`, so that three fit a small phone and suit a hurried thumb. */
function Control({ label, icon, onPress, isAccent = false, isDisabled }: ControlProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const color = isAccent ? colors.onAccent : colors.text;

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.control, isAccent && styles.accent]}
    >
      {icon && !isLargeText && <Icon name={icon} color={color} />}
      <ControlLabel variant="bodyStrong" color={color}>
        {label}
      </ControlLabel>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    flexGrow: 1,
    flexShrink: 1,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  accent: { backgroundColor: colors.accent },
}));
