import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchStatus } from '@/api/generated';
import { isBlocked, isInProgress, type MatchView } from '@/sync';

import type { IconName } from '../Icon';
import { StatusPill } from '../StatusPill';
import type { FillTone } from '../tones';

type DisplayStatus = MatchStatus | 'unsynced' | 'blocked' | 'voided';

const PILL_STYLES: Record<DisplayStatus, { tone: FillTone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'calendar-blank-outline' },
  live: { tone: 'danger', icon: 'circle' },
  paused: { tone: 'neutral', icon: 'pause' },
  awaitingConfirm: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'primary', icon: 'check' },
  disputed: { tone: 'danger', icon: 'flag-outline' },
  abandoned: { tone: 'neutral', icon: 'close' },
  voided: { tone: 'neutral', icon: 'cancel' },
  unsynced: { tone: 'neutral', icon: 'cloud-off-outline' },
  blocked: { tone: 'danger', icon: 'sync-alert' },
};

/** A running match is unsynced for a moment after every tap, so only a finished one is marked as such. */
export function getDisplayStatus(match: MatchView): DisplayStatus {
  if (isBlocked(match)) return 'blocked';
  // Only an organiser's void makes a confirmed match abandoned.
  if (match.status === 'abandoned' && match.serverMatch?.confirmedAt) return 'voided';
  return match.isUnsynced && !isInProgress(match) ? 'unsynced' : match.status;
}

export function MatchStatusPill({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matches');
  const status = getDisplayStatus(match);
  return <StatusPill label={t(`statuses.${status}`)} {...PILL_STYLES[status]} />;
}
