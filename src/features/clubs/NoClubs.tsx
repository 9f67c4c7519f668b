import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

export function NoClubs(): ReactNode {
  const { t } = useTranslation('clubs');
  return (
    <>
      <Hero overline={t('none.overline')} title={t('none.title')}>
        <Text tone="muted">{t('none.message')}</Text>
        <Button variant="accent" label={t('none.join')} onPress={() => router.push('/clubs/join')} />
      </Hero>
      <ListCard>
        <ListRow
          icon="shield-plus-outline"
          title={t('none.create')}
          subtitle={t('none.createMessage')}
          onPress={() => router.push('/clubs/new')}
        />
        <ListRow
          icon="account-multiple-outline"
          title={t('friends')}
          subtitle={t('none.friendsMessage')}
          onPress={() => router.push('/friends')}
        />
      </ListCard>
    </>
  );
}
