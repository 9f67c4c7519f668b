import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { TabBar } from '@/components/TabBar';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const tabs: { name: string; title: string; icon: IconName }[] = [
    { name: 'index', title: t('tabs.home'), icon: 'home-variant' },
    { name: 'history', title: t('tabs.history'), icon: 'history' },
    { name: 'clubs', title: t('tabs.clubs'), icon: 'account-group' },
    { name: 'challenges', title: t('tabs.challenges'), icon: 'sword-cross' },
    { name: 'profile', title: t('tabs.profile'), icon: 'account' },
  ];
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> }}
        />
      ))}
    </Tabs>
  );
}
