import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '@/api/generated';
import { acceptChallengeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { showToast } from '@/components/Toast';
import { useDisclosure } from '@/components/useDisclosure';

import { CancelChallengeDialog } from './CancelChallengeDialog';

export function ReplyButtons({ challenge, size }: { challenge: Challenge; size?: 'small' }): ReactNode {
  const { t } = useTranslation('challenges');
  const dialog = useDisclosure();
  const accept = useMutation({ ...acceptChallengeMutation(), onSuccess: () => showToast(t('accepted')) });
  return (
    <>
      <ButtonRow>
        <Button variant="secondary" size={size} label={t('actions.decline')} onPress={dialog.open} />
        <Button
          size={size}
          label={t('actions.accept')}
          isLoading={accept.isPending}
          onPress={() => accept.mutate({ path: { id: challenge.id } })}
        />
      </ButtonRow>
      <CancelChallengeDialog challenge={challenge} isOpen={dialog.isOpen} onClose={dialog.close} />
    </>
  );
}
