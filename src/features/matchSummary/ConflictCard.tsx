import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { formatScoreLine } from '@/format/scores';
import { isInProgress, type MatchView, type ServerResult, useMatchActions } from '@/sync';

import { IssueCard } from './IssueCard';

export function ConflictCard({ match, serverResult }: { match: MatchView; serverResult: ServerResult }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { keepLocalResult, discardLocalChanges } = useMatchActions();
  const { isReplaceable } = serverResult;

  function formatScore(copy: MatchView | ServerResult): string {
    const score = formatScoreLine(match.sport, copy.sets);
    return isInProgress(copy) ? t('conflict.unfinished', { score }) : score;
  }

  return (
    <IssueCard
      icon="call-split"
      title={t('conflict.title')}
      message={t(isReplaceable ? 'conflict.message' : 'conflict.confirmedMessage')}
    >
      <ListCard>
        <ListRow icon="cellphone" title={formatScore(match)} subtitle={t('conflict.local')} />
        <ListRow icon="cloud-outline" title={formatScore(serverResult)} subtitle={t('conflict.server')} />
      </ListCard>
      <ButtonRow>
        {isReplaceable && (
          <Button variant="secondary" label={t('conflict.keepLocal')} onPress={() => keepLocalResult(match.id)} />
        )}
        <Button variant="secondary" label={t('conflict.keepServer')} onPress={() => discardLocalChanges(match.id)} />
      </ButtonRow>
    </IssueCard>
  );
}
