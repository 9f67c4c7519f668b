import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type ScoringPreferences = {
  isSpeechOn: boolean;
  /** The match whose zones are swapped. Every other match shows side A on top. */
  swappedMatchId: string | null;
};

export const useScoringPreferences = create<ScoringPreferences>()(
  persist((): ScoringPreferences => ({ isSpeechOn: false, swappedMatchId: null }), {
    name: 'scoringPreferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function toggleSpeech(): void {
  useScoringPreferences.setState(({ isSpeechOn }) => ({ isSpeechOn: !isSpeechOn }));
}

export function toggleZoneSwap(matchId: string): void {
  useScoringPreferences.setState(({ swappedMatchId }) => ({
    swappedMatchId: swappedMatchId === matchId ? null : matchId,
  }));
}
