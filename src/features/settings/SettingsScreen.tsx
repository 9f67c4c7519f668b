import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useServices } from '@/services/context';
import { useCurrentUser } from '@/session/currentUser';

import { ExportRow } from './ExportRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

const WEB_PAGES = [
  { path: 'support', icon: 'lifebuoy' },
  { path: 'privacy', icon: 'shield-lock-outline' },
  { path: 'terms', icon: 'file-document-outline' },
] as const;

export function SettingsScreen({ freezeRow }: { freezeRow: ReactNode }): ReactNode {
  const { t } = useTranslation('settings');
  const { apiUrl } = useServices();
  const { isMember, timeZone } = useCurrentUser();

  return (
    <Screen title={t('title')}>
      <ProfileCard />
      <ListCard>
        <ListRow
          icon="star-outline"
          title={t('membership.title')}
          value={t(isMember ? 'membership.member' : 'membership.free')}
          onPress={() => router.push('/membership')}
        />
        {freezeRow}
      </ListCard>

      <SectionHeader icon="tune-variant" title={t('sections.preferences')} />
      <ListCard>
        <ListRow
          icon="bell-outline"
          title={t('notifications.title')}
          subtitle={t('notifications.subtitle')}
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          icon="watch"
          title={t('watch.title')}
          subtitle={t('watch.subtitle')}
          onPress={() => router.push('/settings/watch')}
        />
        <ListRow icon="account-cancel-outline" title={t('blocked')} onPress={() => router.push('/settings/blocked')} />
        <ListRow
          icon="earth"
          title={t('timeZone.title')}
          subtitle={t('timeZone.subtitle', { timeZone: timeZone.replaceAll('_', ' ') })}
        />
      </ListCard>

      <SectionHeader icon="help-circle-outline" title={t('sections.help')} />
      <ListCard>
        {WEB_PAGES.map(({ path, icon }) => (
          <ListRow
            key={path}
            role="link"
            icon={icon}
            title={t(`pages.${path}`)}
            trailing={<Icon name="open-in-new" size={18} tone="muted" />}
            onPress={() => Linking.openURL(`${apiUrl}/${path}`)}
          />
        ))}
      </ListCard>

      <SectionHeader icon="account-outline" title={t('sections.account')} />
      <ListCard>
        <ExportRow />
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          title={t('deletion.title')}
          isDestructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>
      <Text variant="caption" tone="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
