import type { ReactNode } from 'react';

import type { TournamentStatus } from '@/api/generated';
import { StatusPill } from '@/components/StatusPill';

import { useTournamentText } from './drawText';

const TONES = { draft: 'neutral', open: 'warning', running: 'primary', complete: 'neutral' } as const;

export function TournamentStatusPill({ status }: { status: TournamentStatus }): ReactNode {
  const t = useTournamentText();
  return <StatusPill label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
