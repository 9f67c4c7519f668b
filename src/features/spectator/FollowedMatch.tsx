import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MatchDetail } from '@/api/generated';
import { getZoneScore, ScoreFace } from '@/components/court/ScoreFace';
import { SetsStrip } from '@/components/court/SetsStrip';
import { goBack } from '@/components/goBack';
import { IconButton } from '@/components/IconButton';
import { joinCaption } from '@/components/match/matchCaptions';
import { Row } from '@/components/Row';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useIsLiveInterrupted } from '@/live/liveContext';
import { formatCurrentSetName } from '@/liveMatch/scoreText';
import { type ScoreModel, useScoreModel } from '@/liveMatch/useScoreModel';
import { SIDES } from '@/scoring';
import { isInProgress } from '@/sync';
import { CONTROL_MAX_FONT_SCALE, createStyles, spacing } from '@/theme';

import { Commentary } from './Commentary';
import { FinalScore } from './FinalScore';

export function FollowedMatch({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation(['spectator', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const model = useScoreModel(match);
  const isInPlay = isInProgress(match) && !model.state.winner;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap="none" style={styles.header}>
        <IconButton icon="chevron-left" tone="default" label={t('leave')} onPress={goBack} />
        <Text
          role="heading"
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          isFlexible
        >
          {joinCaption(t(`common:sports.${match.sport}`), isInPlay && formatCurrentSetName(model.state))}
        </Text>
        {isInPlay && <ConnectionPill isPaused={match.status === 'paused'} />}
      </Row>
      <View style={styles.body}>
        {isInPlay ? <RunningScore match={match} model={model} /> : <FinalScore match={match} model={model} />}
      </View>
    </View>
  );
}

/** Holds the wake lock, so that the phone can sleep once the match is over. */
function RunningScore({ match, model }: { match: MatchDetail; model: ScoreModel }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <ScoreFace {...getZoneScore(model, 'A')} />
      <SetsStrip state={model.state} sides={SIDES} sideNames={model.sideNames} />
      <ScoreFace {...getZoneScore(model, 'B')} />
      <Commentary match={match} model={model} />
    </>
  );
}

function ConnectionPill({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation('spectator');
  if (useIsLiveInterrupted()) return <StatusPill label={t('status.reconnecting')} tone="warning" icon="wifi-off" />;
  if (isPaused) return <StatusPill label={t('status.paused')} tone="neutral" icon="pause" />;
  return <StatusPill label={t('status.live')} tone="danger" icon="circle" />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingRight: spacing.md },
  body: { flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
