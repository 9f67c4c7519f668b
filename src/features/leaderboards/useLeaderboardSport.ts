import { useState } from 'react';

import { type Sport, SPORTS } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';

/** The sport that the user chose from `sports`, or until then the one that they play most. */
export function useLeaderboardSport(sports: readonly Sport[]): [Sport, (sport: Sport) => void] {
  const { ratings, homeSports } = useCurrentUser();
  const [chosenSports, setChosenSports] = useState<Sport[]>([]);
  const candidates = [...chosenSports, ...ratings.map(({ sport }) => sport), ...homeSports, ...sports];
  return [candidates.find((sport) => sports.includes(sport)) ?? SPORTS[0], (sport) => setChosenSports([sport])];
}
