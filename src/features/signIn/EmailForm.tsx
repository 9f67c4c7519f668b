import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { requestCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { EMAIL_INPUT_PROPS } from '@/components/emailInput';
import { FormTextField } from '@/components/FormTextField';
import { LegalLinks } from '@/components/LegalLinks';
import { Text } from '@/components/Text';

type Props = { initialEmail: string; onCodeSent(email: string): void };

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation('signIn');
  const schema = z.object({ email: z.string().trim().regex(z.regexes.unicodeEmail, t('email.invalid')) });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    ...requestCodeMutation(),
    ...INLINE_ERROR,
    onSuccess: (_reply, { body }) => onCodeSent(body.email),
    onError: (error) => setError('email', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit((body) => codeRequest.mutate({ body }));

  return (
    <>
      <Text variant="heading" role="heading">
        {t('email.title')}
      </Text>
      <Text variant="bodySmall" tone="muted">
        {t('email.message')}
      </Text>
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('email.submit')} isLoading={codeRequest.isPending} onPress={submitForm} />
      <LegalLinks />
    </>
  );
}
