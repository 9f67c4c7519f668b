import { useTranslation } from 'react-i18next';

import type { Sport } from '@/scoring';
import { usePeople } from '@/session/usePeople';
import type { MatchPlayer } from '@/sync';

/** Returns a function that gives the line under a player's name: their tier and rating in `sport`, or "Guest". */
export function usePlayerCaption(sport: Sport): (player: MatchPlayer) => string {
  const { t } = useTranslation(['matchSetup', 'common']);
  const { data: people } = usePeople();

  return ({ userId }) => {
    if (userId === null) return t('common:guest');
    const rating = people?.find(({ id }) => id === userId)?.ratings.find((entry) => entry.sport === sport);
    if (!rating) return t('players.unrated');
    return t('players.rating', { tier: t(`common:tiers.${rating.tier}`), rating: rating.rating });
  };
}
