import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Store } from '@/api/generated';
import { Button } from '@/components/Button';

const SUBSCRIPTION_PAGE_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

export function ManageSubscriptionButton({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation('membership');
  return (
    <Button
      variant="secondary"
      icon="open-in-new"
      label={t('manage')}
      onPress={() => Linking.openURL(SUBSCRIPTION_PAGE_URLS[store])}
    />
  );
}
