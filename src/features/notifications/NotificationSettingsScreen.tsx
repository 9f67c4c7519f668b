import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationCategory } from '@/api/generated';
import {
  getNotificationPreferencesQueryKey,
  setCategoryMutedMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { zNotificationCategory } from '@/api/generated/zod.gen';
import { ListCard } from '@/components/ListCard';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';

import { EmailRow } from './EmailRow';
import { PermissionRow } from './PermissionRow';
import { useNotificationPreferences } from './useNotificationPreferences';

const CATEGORIES = zNotificationCategory.options;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = useNotificationPreferences();
  return (
    <Screen title={t('settings.title')} onRefresh={query.refetch}>
      <SectionHeader icon="bell-ring-outline" title={t('settings.channels')} />
      <ListCard>
        <PermissionRow />
        <EmailRow />
      </ListCard>
      <SectionHeader icon="tune-variant" title={t('settings.categories')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={CATEGORIES.length} />}>
        {({ mutedCategories }) => (
          <>
            <ListCard>
              {CATEGORIES.map((category) => (
                <CategoryRow key={category} category={category} isMuted={mutedCategories.includes(category)} />
              ))}
            </ListCard>
            <Text variant="caption" tone="muted" align="center">
              {t('settings.categoriesHint')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CategoryRow({ category, isMuted }: { category: NotificationCategory; isMuted: boolean }): ReactNode {
  const { t } = useTranslation('notifications');
  const queryClient = useQueryClient();
  const update = useMutation({
    ...setCategoryMutedMutation(),
    onSuccess: (preferences) => queryClient.setQueryData(getNotificationPreferencesQueryKey(), preferences),
  });
  return (
    <SwitchRow
      title={t(`categories.${category}.title`)}
      subtitle={t(`categories.${category}.subtitle`)}
      value={!(update.isPending ? update.variables.body.isMuted : isMuted)}
      isDisabled={update.isPending}
      onValueChange={(isOn) => update.mutate({ body: { category, isMuted: !isOn } })}
    />
  );
}
