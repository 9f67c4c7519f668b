import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Watch } from '@/api/generated';
import { unpairWatchMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useDisclosure } from '@/components/useDisclosure';
import { formatTimeFromNow } from '@/format/dates';

export function WatchRow({ watch }: { watch: Watch }): ReactNode {
  const { t } = useTranslation('watchPairing');
  const dialog = useDisclosure();
  const unpairing = useMutation({
    ...unpairWatchMutation(),
    ...INLINE_ERROR,
    onSuccess: () => {
      dialog.close();
      showToast(t('unpairDialog.unpaired'));
    },
  });

  return (
    <>
      <ListRow
        icon="watch"
        title={t('list.name')}
        subtitle={t('list.pairedAt', { time: formatTimeFromNow(watch.pairedAt) })}
        control={<Button variant="dangerText" size="small" label={t('list.unpair')} onPress={dialog.open} />}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('unpairDialog.title')}
        message={t('unpairDialog.message')}
        confirmLabel={t('list.unpair')}
        isDestructive
        isLoading={unpairing.isPending}
        error={unpairing.error ? getErrorMessage(unpairing.error) : undefined}
        onConfirm={() => unpairing.mutate({ path: { id: watch.id } })}
      />
    </>
  );
}
