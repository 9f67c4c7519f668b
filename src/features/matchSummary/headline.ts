import type { TFunction } from 'i18next';

import { findUserSide, getSideNames } from '@/components/match/matchSides';
import { isInProgress, type MatchView } from '@/sync';

/** Without a `viewerId` the headline names the winner, as on a shared image. */
export function formatHeadline(t: TFunction<'matchSummary'>, match: MatchView, viewerId?: string): string {
  if (match.status === 'draft') return t('headline.scheduled');
  if (isInProgress(match)) return t('headline.running');
  if (!match.winner) return t('headline.noResult');
  const viewerSide = viewerId && findUserSide(match, viewerId);
  if (!viewerSide) return t('headline.sideWon', { name: getSideNames(match)[match.winner] });
  return t(viewerSide === match.winner ? 'headline.youWon' : 'headline.youLost');
}
