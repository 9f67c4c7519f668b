import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useSession } from '@/session/SessionProvider';

import { Button } from '../components/Button';
import { RoundScreen } from '../components/RoundScreen';

/** The only way to recover a watch whose code was entered in another account. */
export function UnpairScreen({ onCancel }: { onCancel(): void }): ReactNode {
  const { t } = useTranslation(['watch', 'common']);
  const { endSession } = useSession();
  const { mutate, isPending, isError } = useMutation({ ...signOutMutation(), onSuccess: endSession });

  return (
    <RoundScreen title={t('unpairing.title')} message={t(isError ? 'unpairing.failed' : 'unpairing.message')}>
      <Button
        variant="danger"
        label={t(isPending ? 'unpairing.pending' : 'unpairing.action')}
        onPress={() => mutate({})}
      />
      <Button variant="text" label={t('common:actions.cancel')} onPress={onCancel} />
    </RoundScreen>
  );
}
