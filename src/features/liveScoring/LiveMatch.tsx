import { useKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenNoticeContext } from '@/components/ScreenNoticeContext';
import type { LocalMatch } from '@/sync';
import { createStyles, spacing } from '@/theme';

import { formatCurrentSetName } from '@/liveMatch/scoreText';
import { useLiveMatch } from '@/liveMatch/useLiveMatch';
import { useScoreFeedback } from '@/liveMatch/useScoreFeedback';
import { ControlBar } from './ControlBar';
import { Court } from './Court';
import { LiveHeader } from './LiveHeader';
import { MatchMenu, type MenuPage } from './MatchMenu';
import { ResultPanel } from './ResultPanel';
import { StatusLine } from './StatusLine';

function speakText(text: string): void {
  // Utterances queue, so a quick run of taps would otherwise leave the voice behind the score.
  void Speech.stop();
  Speech.speak(text, { language: 'en-GB' });
}

type LiveMatchProps = { match: LocalMatch; isSpeechOn: boolean; isSwapped: boolean };

export function LiveMatch({ match, isSpeechOn, isSwapped }: LiveMatchProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notices = use(ScreenNoticeContext);
  const model = useLiveMatch(match);
  const [menuPage, setMenuPage] = useState<MenuPage | null>(null);
  const { winner } = model.state;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useScoreFeedback(model, isSpeechOn ? speakText : undefined);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LiveHeader
        sport={match.sport}
        setName={winner ? null : formatCurrentSetName(model.state)}
        startedAt={match.startedAt}
      />
      {notices}
      <View style={styles.body}>
        {winner ? <ResultPanel model={model} winner={winner} /> : <Court model={model} isSwapped={isSwapped} />}
        <StatusLine model={model} />
        <ControlBar
          matchId={match.id}
          winner={winner}
          canUndo={model.canUndo}
          isPaused={match.status === 'paused'}
          hasPeriods={match.options.kind === 'periods' && !match.options.targetPoints}
          onTap={model.recordTap}
          onOpenMenu={() => setMenuPage('options')}
        />
      </View>
      {menuPage && <MatchMenu model={model} page={menuPage} onPageChange={setMenuPage} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
