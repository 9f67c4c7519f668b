import i18next from 'i18next';

import type { RivalRecord } from '@/api/generated';
import { getFirstName } from '@/format/names';

/** "You lead", "Tom leads", "All square" or "Yet to meet". */
export function formatStanding({ wins, losses }: RivalRecord, opponentName: string): string {
  const t = i18next.getFixedT(null, 'rivals');
  if (wins === losses) return t(wins === 0 ? 'standing.unplayed' : 'standing.level');
  return wins > losses ? t('standing.ahead') : t('standing.behind', { name: getFirstName(opponentName) });
}
