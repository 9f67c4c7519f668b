import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Club, ClubKind } from '@/api/generated';
import { FieldError } from '@/components/FieldError';
import { NameField, nameSchema } from '@/components/NameField';
import { SportMultiGrid } from '@/components/SportGrid';
import { Text } from '@/components/Text';
import { SPORTS } from '@/scoring';

type ClubDetails = Pick<Club, 'name' | 'sports'>;

export function useClubForm(defaultValues: ClubDetails): UseFormReturn<ClubDetails> {
  const { t } = useTranslation('clubs');
  const schema = z.object({
    name: nameSchema,
    sports: z.array(z.enum(SPORTS)).min(1, t('form.sportsInvalid')),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

export function ClubFields({ control, kind }: { control: Control<ClubDetails>; kind: ClubKind }): ReactNode {
  const { t } = useTranslation('clubs');
  const { field: sports, fieldState } = useController({ control, name: 'sports' });
  return (
    <>
      <NameField control={control} name="name" placeholder={t(`form.namePlaceholders.${kind}`)} />
      <Text variant="label">{t('form.sports')}</Text>
      <FieldError message={fieldState.error?.message} />
      <SportMultiGrid values={sports.value} onChange={sports.onChange} />
    </>
  );
}
