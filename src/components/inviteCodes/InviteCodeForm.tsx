import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { parseInviteCode } from '@/format/inviteCodes';

import { Button } from '../Button';
import { FormTextField } from '../FormTextField';

type Props = {
  label: string;
  hint: string;
  submitLabel: string;
  /** A rejection is shown beside the field. */
  onSubmit: (code: string) => Promise<unknown>;
};

export function InviteCodeForm({ label, hint, submitLabel, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('inviteCodes');
  const schema = z.object({
    code: z
      .string()
      .transform(parseInviteCode)
      .pipe(z.string(t('invalid'))),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) =>
    onSubmit(code).catch((error: unknown) => setError('code', { message: getErrorMessage(error) })),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={label}
        hint={hint}
        placeholder={t('placeholder')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
