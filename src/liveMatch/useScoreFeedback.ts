import * as Haptics from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hasGameEnded, type MatchState, type ScoreAction } from '@/scoring';
import { runAfterPaint } from '@/sync/afterPaint';

import { formatAnnouncement } from './scoreText';
import type { LiveMatchModel } from './useLiveMatch';

function playHaptic(previousState: MatchState, state: MatchState, event: ScoreAction): Promise<void> {
  if (event.type !== 'point' && event.type !== 'periodEnd') return Haptics.selectionAsync();
  if (hasGameEnded(previousState, state)) return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

/** Plays a haptic and announces the score after each event appended while the screen is open. */
export function useScoreFeedback(model: LiveMatchModel, onAnnouncement?: (text: string) => void): void {
  const lastEvent = model.match.events.at(-1);
  const previous = useRef({ state: model.state, seq: lastEvent?.seq });

  useEffect(() => {
    const { state: previousState, seq: previousSeq } = previous.current;
    previous.current = { state: model.state, seq: lastEvent?.seq };
    if (!lastEvent || lastEvent.seq === previousSeq) return;
    void playHaptic(previousState, model.state, lastEvent);
    runAfterPaint(() => {
      const announcement = formatAnnouncement(model, previousState, lastEvent);
      AccessibilityInfo.announceForAccessibility(announcement);
      onAnnouncement?.(announcement);
    });
  }, [model, lastEvent, onAnnouncement]);
}
