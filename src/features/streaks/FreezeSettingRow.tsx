import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStreakOptions, setFreezeSettingMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { SwitchRow } from '@/components/SwitchRow';
import { useCurrentUser } from '@/session/currentUser';

import { useStreak } from './useStreak';

/** A `ListCard` row: a member's switch for streak freezes, or a link to Membership. */
export function FreezeSettingRow(): ReactNode {
  const { t } = useTranslation(['streaks', 'common']);
  const queryClient = useQueryClient();
  const { isMember } = useCurrentUser();
  const { data: streak } = useStreak();
  const update = useMutation({
    ...setFreezeSettingMutation(),
    // Otherwise the switch would show the old value until the refetch.
    onSuccess: (reply) => queryClient.setQueryData(getStreakOptions().queryKey, reply),
  });

  if (!isMember) {
    return (
      <ListRow
        icon="snowflake"
        title={t('freezes.title')}
        subtitle={t('freezes.lockedHint')}
        trailing={<StatusPill tone="accent" icon="star" label={t('common:memberOnly.badge')} />}
        onPress={() => router.push('/membership')}
      />
    );
  }
  return (
    <SwitchRow
      icon="snowflake"
      title={t('freezes.setting')}
      subtitle={streak && t('freezes.count', { count: streak.freezeCount })}
      value={update.isPending ? update.variables.body.isFreezeEnabled : Boolean(streak?.isFreezeEnabled)}
      isDisabled={!streak || update.isPending}
      onValueChange={(isFreezeEnabled) => update.mutate({ body: { isFreezeEnabled } })}
    />
  );
}
