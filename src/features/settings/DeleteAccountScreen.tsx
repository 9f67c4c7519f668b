import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { deleteMeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon, type IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useDisclosure } from '@/components/useDisclosure';
import { useCurrentUser } from '@/session/currentUser';
import { useQueueStatus } from '@/sync';

import { ExportRow } from './ExportRow';
import { useLeaveAccount } from './useLeaveAccount';

/** Every key that the app stores for an account contains its id: matches, preferences and receipts. */
async function removeAccountData(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.includes(accountId)).map((key) => AsyncStorage.removeItem(key)));
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const user = useCurrentUser();
  const dialog = useDisclosure();
  const { pendingCount } = useQueueStatus();
  const leaveAccount = useLeaveAccount();
  const deletion = useMutation({
    ...deleteMeMutation(),
    ...INLINE_ERROR,
    onSuccess: async () => {
      // The session ends first, which stops the match store from writing again.
      await leaveAccount();
      await removeAccountData(user.id);
      showToast(t('deletion.done'));
    },
  });

  return (
    <Screen
      title={t('deletion.title')}
      footer={<Button variant="danger" label={t('deletion.action')} onPress={dialog.open} />}
    >
      <Notice tone="warning" icon="credit-card-outline" message={t('deletion.subscription')} />
      <Card>
        <Text role="heading" variant="subheading">
          {t('deletion.removed')}
        </Text>
        <Consequence icon="account-outline" text={t('deletion.profile')} />
        <Consequence icon="chart-line" text={t('deletion.record')} />
        <Consequence icon="account-group-outline" text={t('deletion.people')} />
        {pendingCount > 0 && (
          <Consequence icon="cloud-off-outline" text={t('deletion.unsynced', { count: pendingCount })} />
        )}
      </Card>
      <Card>
        <Text role="heading" variant="subheading">
          {t('deletion.kept')}
        </Text>
        <Consequence icon="scoreboard-outline" text={t('deletion.matches')} />
        <Consequence icon="flag-outline" text={t('deletion.unconfirmed')} />
        <Consequence icon="crown-outline" text={t('deletion.clubs')} />
      </Card>
      <ListCard>
        <ExportRow />
      </ListCard>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate({})}
      />
    </Screen>
  );
}

function Consequence({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row align="flex-start" gap="md">
      <Icon name={icon} tone="muted" />
      <Text variant="bodySmall" isFlexible>
        {text}
      </Text>
    </Row>
  );
}
