import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/generated';
import { confirmMatchMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useDisclosure } from '@/components/useDisclosure';

import { DisputeSheet } from './DisputeSheet';
import { useRefetchOnConflict } from './useRefetchOnConflict';

type Props = { match: Match; size?: 'regular' | 'small'; onConfirmed?: () => void };

export function ConfirmationButtons({ match, size, onConfirmed }: Props): ReactNode {
  const { t } = useTranslation('matchSummary');
  const disputeSheet = useDisclosure();
  const confirmation = useMutation({
    ...confirmMatchMutation(),
    onError: useRefetchOnConflict(),
    onSuccess: onConfirmed,
  });

  return (
    <>
      <ButtonRow>
        {match.canDispute && (
          <Button
            variant="secondary"
            size={size}
            label={t('actions.dispute')}
            isDisabled={confirmation.isPending}
            onPress={disputeSheet.open}
          />
        )}
        <Button
          size={size}
          label={t('actions.confirm')}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate({ path: { id: match.id }, body: { revision: match.revision } })}
        />
      </ButtonRow>
      {disputeSheet.isOpen && <DisputeSheet match={match} onClose={disputeSheet.close} />}
    </>
  );
}
