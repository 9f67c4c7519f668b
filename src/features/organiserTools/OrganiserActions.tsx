import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match, OrganiserAction } from '@/api/generated';
import {
  correctResultMutation,
  settleResultMutation,
  voidResultMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconTile } from '@/components/IconTile';
import { findUserSide, getSideNames } from '@/components/match/matchSides';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TypedScoreSheet } from '@/components/typedScore/TypedScoreSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { useCurrentUser } from '@/session/currentUser';
import { toMatchView, type TypedResult } from '@/sync';

type Props = { match: Match; actions: readonly OrganiserAction[] };

function ConfirmButton({ match, message }: { match: Match; message: string }): ReactNode {
  const { t } = useTranslation(['organiserTools', 'common']);
  const dialog = useDisclosure();
  const settle = useMutation({ ...settleResultMutation(), onSettled: dialog.close });

  return (
    <>
      <Button label={t('confirm')} onPress={dialog.open} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('confirmTitle')}
        message={message}
        confirmLabel={t('common:actions.confirm')}
        isLoading={settle.isPending}
        onConfirm={() => settle.mutate({ path: { id: match.id }, body: { revision: match.revision } })}
      />
    </>
  );
}

function VoidButton({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('organiserTools');
  const dialog = useDisclosure();
  const voiding = useMutation({ ...voidResultMutation(), onSettled: dialog.close });

  return (
    <>
      <Button variant="dangerText" label={t('void')} onPress={dialog.open} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('voidTitle')}
        message={t('voidMessage')}
        confirmLabel={t('voidConfirm')}
        isDestructive
        isLoading={voiding.isPending}
        onConfirm={() => voiding.mutate({ path: { id: match.id }, body: { revision: match.revision } })}
      />
    </>
  );
}

function ScoreButton({ match, isSettling }: { match: Match; isSettling: boolean }): ReactNode {
  const { t } = useTranslation('organiserTools');
  const sheet = useDisclosure();
  const settle = useMutation({ ...settleResultMutation(), onSuccess: sheet.close });
  const correct = useMutation({ ...correctResultMutation(), onSuccess: sheet.close });
  const mutation = isSettling ? settle : correct;
  const label = t(match.winner ? 'correct' : 'enter');
  const endReason = match.winner && match.endReason ? match.endReason : 'completed';

  function submitResult({ playedAt, ...result }: TypedResult): void {
    mutation.mutate({ path: { id: match.id }, body: { revision: match.revision, result } });
  }

  return (
    <>
      <Button variant="secondary" label={label} onPress={sheet.open} />
      <TypedScoreSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        sport={match.sport}
        options={match.options}
        sideNames={getSideNames(toMatchView(match))}
        initialResult={{ sets: match.sets, endReason, winner: match.winner, playedAt: match.startedAt }}
        hasDate={false}
        canAbandon={false}
        isSubmitting={mutation.isPending}
        onSubmit={submitResult}
      />
    </>
  );
}

export function OrganiserActions({ match, actions }: Props): ReactNode {
  const { t } = useTranslation('organiserTools');
  const isOwnMatch = Boolean(findUserSide(toMatchView(match), useCurrentUser().id));
  const isSettling = actions.includes('settled');
  const settleMessage = t(isOwnMatch ? 'settleOwnMessage' : 'settleMessage');

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="shield-account-outline" />
        <Text role="heading" variant="bodyStrong" isFlexible>
          {t('title')}
        </Text>
      </Row>
      <Text variant="bodySmall" tone="muted">
        {isSettling ? settleMessage : t('correctMessage')}
      </Text>
      {!isSettling && match.contextType === 'challenge' && (
        <Text variant="bodySmall" tone="muted">
          {t('ladderMessage')}
        </Text>
      )}
      <ButtonRow>
        <ScoreButton match={match} isSettling={isSettling} />
        {isSettling && match.winner && <ConfirmButton match={match} message={settleMessage} />}
        {actions.includes('voided') && <VoidButton match={match} />}
      </ButtonRow>
    </Card>
  );
}
