import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Challenge } from '@/api/generated';
import { declineChallengeMutation, withdrawChallengeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { getFirstName } from '@/format/names';
import { useCurrentUser } from '@/session/currentUser';

import { getChallengeOpponent } from './challengeMatch';

type Props = { challenge: Challenge; isOpen: boolean; onClose: () => void };

/** Withdraws the challenge for its sender, and declines it for its recipient. */
export function CancelChallengeDialog({ challenge, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation('challenges');
  const user = useCurrentUser();
  const isSender = challenge.sender.id === user.id;
  const action = isSender ? 'withdraw' : 'decline';
  const mutation = useMutation({
    ...(isSender ? withdrawChallengeMutation() : declineChallengeMutation()),
    ...INLINE_ERROR,
    onSuccess: onClose,
  });
  const name = getFirstName(getChallengeOpponent(challenge, user.id).displayName);
  const withdrawKey = challenge.ladder ? 'withdraw.ladderMessage' : 'withdraw.message';
  const declineKey = challenge.ladder?.hasForfeits ? 'decline.forfeitMessage' : 'decline.message';

  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${action}.title`)}
      message={t(isSender ? withdrawKey : declineKey, { name })}
      confirmLabel={t(`actions.${action}`)}
      cancelLabel={t('actions.keep')}
      onConfirm={() => mutation.mutate({ path: { id: challenge.id } })}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      isDestructive
    />
  );
}
