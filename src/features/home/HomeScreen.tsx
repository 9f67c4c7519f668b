import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ClubSwitcher } from '@/components/ClubSwitcher';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { formatLongDate } from '@/format/dates';
import { getFirstName } from '@/format/names';
import { useCurrentUser } from '@/session/currentUser';
import { usePeople } from '@/session/usePeople';

import { useForegroundTime } from './useForegroundTime';

type Props = { headerRight?: ReactNode; heroTrailing?: ReactNode; children: ReactNode };

function getDayPeriod(date: Date): 'morning' | 'afternoon' | 'evening' {
  if (date.getHours() < 12) return 'morning';
  return date.getHours() < 18 ? 'afternoon' : 'evening';
}

/** The hero, then each feature's section. A section renders nothing when it has nothing to show. */
export function HomeScreen({ headerRight, heroTrailing, children }: Props): ReactNode {
  const { t } = useTranslation('home');
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const now = useForegroundTime();
  // Fetched here so that the list is on the device before the user reaches a court with no signal.
  usePeople();

  return (
    <Screen
      isTab
      headerCenter={<ClubSwitcher />}
      headerRight={headerRight}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <Hero
        overline={formatLongDate(now)}
        title={t(`greeting.${getDayPeriod(now)}`, { name: getFirstName(user.displayName) })}
        trailing={heroTrailing}
      >
        <Button
          variant="accent"
          icon="plus-circle"
          label={t('scoreMatch')}
          onPress={() => router.push('/matches/new')}
        />
      </Hero>
      {/* The key renews "Today" and "Tomorrow" in the sections, whose data may not have changed overnight. */}
      <Fragment key={now.toDateString()}>{children}</Fragment>
    </Screen>
  );
}
