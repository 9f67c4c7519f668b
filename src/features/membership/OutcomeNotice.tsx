import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Notice } from '@/components/Notice';

import type { Outcome } from './purchases';

const APPEARANCES = {
  joined: { tone: 'primary', icon: 'check-circle-outline' },
  restored: { tone: 'primary', icon: 'check-circle-outline' },
  queued: { tone: 'warning', icon: 'cloud-sync-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  cancelled: { tone: 'neutral', icon: 'information-outline' },
  nothingToRestore: { tone: 'neutral', icon: 'information-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

export function OutcomeNotice({ outcome }: { outcome: Outcome | Error }): ReactNode {
  const { t } = useTranslation('membership');
  if (outcome instanceof Error) return <Notice isPinned {...APPEARANCES.error} message={getErrorMessage(outcome)} />;
  return <Notice isPinned {...APPEARANCES[outcome]} message={t(`outcomes.${outcome}`)} />;
}
