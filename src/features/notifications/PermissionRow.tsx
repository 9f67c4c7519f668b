import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SwitchRow } from '@/components/SwitchRow';

import { usePermission } from './usePermission';

/** An app can ask for the permission, but only the phone's settings can revoke or unblock it. */
export function PermissionRow(): ReactNode {
  const { t } = useTranslation('notifications');
  const { permission, requestPermission } = usePermission();
  return (
    <SwitchRow
      icon="cellphone"
      title={t('settings.device')}
      subtitle={t(permission === 'blocked' ? 'settings.deviceBlocked' : 'settings.deviceHint')}
      value={permission === 'granted'}
      onValueChange={() => (permission === 'requestable' ? requestPermission() : Linking.openSettings())}
    />
  );
}
