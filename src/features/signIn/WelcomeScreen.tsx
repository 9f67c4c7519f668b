import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { ListCard } from '@/components/ListCard';
import { ProfileFields, useProfileForm } from '@/components/ProfileFields';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useSession } from '@/session/SessionProvider';
import { useUpdateMeOptions } from '@/session/useUpdateMeOptions';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { signInEmail } = useSession();
  const [isEmailEnabled, setIsEmailEnabled] = useState(false);
  const { control, handleSubmit } = useProfileForm({ displayName: '', homeSports: [] });
  const update = useMutation(useUpdateMeOptions());
  const submitForm = handleSubmit((profile) =>
    update.mutate({
      body: {
        ...profile,
        timeZone: getCalendars()[0].timeZone ?? undefined,
        contactEmail: isEmailEnabled ? signInEmail : undefined,
      },
    }),
  );

  return (
    <Screen
      title={t('common:appName')}
      hasBack={false}
      footer={<Button label={t('common:actions.continue')} isLoading={update.isPending} onPress={submitForm} />}
    >
      <Hero overline={t('welcome.overline')} title={t('welcome.title')}>
        <Text variant="bodySmall" tone="muted">
          {t('welcome.message')}
        </Text>
      </Hero>
      <ProfileFields control={control} />
      {signInEmail !== undefined && (
        <ListCard>
          <SwitchRow
            icon="email-outline"
            title={t('welcome.emailTitle')}
            subtitle={t('welcome.emailMessage')}
            value={isEmailEnabled}
            onValueChange={setIsEmailEnabled}
          />
        </ListCard>
      )}
    </Screen>
  );
}
