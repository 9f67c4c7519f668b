import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { approveWatchPairingMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CODE_INPUT_PROPS } from '@/components/codeInput';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/Toast';

const CODE_LENGTH = 6;

export function PairingForm(): ReactNode {
  const { t } = useTranslation('watchPairing');
  const codeSchema = z
    .string()
    .overwrite((text) => text.replace(/[^a-z\d]/gi, ''))
    .length(CODE_LENGTH, t('form.invalid', { length: CODE_LENGTH }));
  const form = useForm({ resolver: zodResolver(z.object({ code: codeSchema })), defaultValues: { code: '' } });
  const approval = useMutation({
    ...approveWatchPairingMutation(),
    ...INLINE_ERROR,
    onSuccess: () => {
      form.reset();
      showToast(t('form.paired'));
    },
    onError: (error) => form.setError('code', { message: getErrorMessage(error) }),
  });
  const submitForm = form.handleSubmit((body) => approval.mutate({ body }));

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="code"
        label={t('form.label')}
        hint={t('form.hint')}
        {...CODE_INPUT_PROPS}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('form.submit')} isLoading={approval.isPending} onPress={submitForm} />
    </Card>
  );
}
