import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/MessageCard';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <Screen title={t('common:appName')}>
      <MessageCard
        icon="link-variant-off"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
