import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Match } from '@/api/generated';
import { disputeMatchMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';

import { useRefetchOnConflict } from './useRefetchOnConflict';

const REASON_MAX_LENGTH = 140;

type Props = { match: Match; onClose: () => void };

export function DisputeSheet({ match, onClose }: Props): ReactNode {
  const { t } = useTranslation('matchSummary');
  const [reason, setReason] = useState('');
  const dispute = useMutation({
    ...disputeMatchMutation(),
    ...INLINE_ERROR,
    onError: useRefetchOnConflict(),
    onSuccess: () => {
      onClose();
      showToast(t('dispute.sent'));
    },
  });
  const sendDispute = (): void =>
    dispute.mutate({ path: { id: match.id }, body: { revision: match.revision, reason: reason.trim() } });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedInput={reason !== ''}
      title={t('dispute.sheetTitle')}
      footer={<Button label={t('dispute.send')} isLoading={dispute.isPending} onPress={sendDispute} />}
    >
      <Text variant="bodySmall" tone="muted">
        {t('dispute.explanation')}
      </Text>
      <TextField
        label={t('dispute.reasonLabel')}
        placeholder={t('dispute.reasonPlaceholder')}
        defaultValue={reason}
        onChangeText={setReason}
        maxLength={REASON_MAX_LENGTH}
        error={dispute.error ? getErrorMessage(dispute.error) : undefined}
        multiline
      />
    </Sheet>
  );
}
