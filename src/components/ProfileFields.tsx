import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Sport, SPORTS } from '@/scoring';

import { FieldError } from './FieldError';
import { FormTextField } from './FormTextField';
import { SportMultiGrid } from './SportGrid';
import { Text } from './Text';

type Profile = { displayName: string; homeSports: Sport[] };

export function useProfileForm(defaultValues: Profile): UseFormReturn<Profile> {
  const { t } = useTranslation('profileFields');
  const schema = z.object({
    displayName: z.string().trim().min(2, t('nameInvalid')).max(30, t('nameInvalid')),
    homeSports: z.array(z.enum(SPORTS)).min(1, t('sportsInvalid')),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** The display name and home sports, as asked at first sign-in and in Settings. */
export function ProfileFields({ control }: { control: Control<Profile> }): ReactNode {
  const { t } = useTranslation('profileFields');
  const { field: sports, fieldState } = useController({ control, name: 'homeSports' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('nameLabel')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Text variant="label">{t('sportsLabel')}</Text>
      <FieldError message={fieldState.error?.message} />
      <SportMultiGrid values={sports.value} onChange={sports.onChange} />
    </>
  );
}
