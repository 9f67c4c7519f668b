import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useDisclosure } from '@/components/useDisclosure';
import { useQueueStatus } from '@/sync';

import { useLeaveAccount } from './useLeaveAccount';

/** Short, because signing out goes ahead whether or not the server answers. */
const REVOCATION_TIMEOUT_MS = 3000;

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const dialog = useDisclosure();
  const { pendingCount } = useQueueStatus();
  const leaveAccount = useLeaveAccount();
  const signOut = useMutation({
    ...signOutMutation({ timeout: REVOCATION_TIMEOUT_MS }),
    ...INLINE_ERROR,
    onSettled: leaveAccount,
  });
  const hasUnsyncedMatches = pendingCount > 0;

  return (
    <>
      <ListRow icon="logout" title={t('signOut.action')} hasChevron={false} onPress={dialog.open} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={hasUnsyncedMatches ? t('signOut.unsyncedTitle', { count: pendingCount }) : t('signOut.title')}
        message={t(hasUnsyncedMatches ? 'signOut.unsyncedMessage' : 'signOut.message')}
        confirmLabel={t('signOut.action')}
        isDestructive={hasUnsyncedMatches}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate({})}
      />
    </>
  );
}
