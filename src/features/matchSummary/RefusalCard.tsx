import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { goBack } from '@/components/goBack';
import { useDisclosure } from '@/components/useDisclosure';
import { useRefusalRemedy } from '@/liveMatch/useRefusalRemedy';
import { type MatchView, type Refusal, useMatchActions } from '@/sync';

import { FirstResult } from './FirstResult';
import { IssueCard } from './IssueCard';

type Props = { match: MatchView; refusal: Refusal; hasServerResult: boolean };

export function RefusalCard({ match, refusal, hasServerResult }: Props): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { deleteMatch, discardLocalChanges, dismissSyncIssue } = useMatchActions();
  const { message, action } = useRefusalRemedy(match, refusal, 'matchSummary');
  const discardDialog = useDisclosure();

  // Only a refused deletion leaves no local change behind.
  if (!match.isUnsynced) {
    return (
      <IssueCard icon="delete-off-outline" title={t('refusal.deletionTitle')} message={message}>
        <Button variant="secondary" label={t('refusal.dismiss')} onPress={() => dismissSyncIssue(match.id)} />
      </IssueCard>
    );
  }

  function discardMatch(): void {
    if (hasServerResult) return discardLocalChanges(match.id);
    // Points that synced before the refusal would otherwise stay on the server as a match in progress.
    deleteMatch(match.id);
    goBack();
  }

  return (
    <IssueCard icon="sync-alert" title={t('refusal.title')} message={message}>
      {refusal.code === 'context_has_result' && match.context && <FirstResult contextId={match.context.id} />}
      <ButtonRow>
        <Button variant="secondary" label={t('refusal.discard')} onPress={discardDialog.open} />
        <Button {...action} />
      </ButtonRow>
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        onClose={discardDialog.close}
        title={t('refusal.discardTitle')}
        message={t('refusal.discardMessage')}
        confirmLabel={t('refusal.discardConfirm')}
        onConfirm={discardMatch}
        isDestructive
      />
    </IssueCard>
  );
}
