import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { TabBar } from '@/components/TabBar';
import { useChallengesToAnswer } from '@/features/challenges/useChallengesToAnswer';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const unansweredCount = useChallengesToAnswer().length;
  const tabs: { name: string; title: string; icon: IconName; badge?: number }[] = [
    { name: 'index', title: t('tabs.home'), icon: 'home-variant' },
    { name: 'history', title: t('tabs.history'), icon: 'history' },
    { name: 'clubs', title: t('tabs.clubs'), icon: 'account-group' },
    { name: 'challenges', title: t('tabs.challenges'), icon: 'sword-cross', badge: unansweredCount || undefined },
    { name: 'profile', title: t('tabs.profile'), icon: 'account' },
  ];
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title, icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: badge,
            tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
