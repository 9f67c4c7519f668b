import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { EMAIL_INPUT_PROPS } from '@/components/emailInput';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useDisclosure } from '@/components/useDisclosure';
import { useCurrentUser } from '@/session/currentUser';
import { useUpdateMeOptions } from '@/session/useUpdateMeOptions';

/** The server holds only a hash of the sign-in address, so opting in means typing it. */
export function EmailRow(): ReactNode {
  const { t } = useTranslation('notifications');
  const { contactEmail } = useCurrentUser();
  const sheet = useDisclosure();
  const optOut = useMutation(useUpdateMeOptions());
  return (
    <>
      <SwitchRow
        icon="email-outline"
        title={t('email.title')}
        subtitle={contactEmail ?? t('email.hint')}
        value={contactEmail !== null && !optOut.isPending}
        isDisabled={optOut.isPending}
        onValueChange={(isOn) => (isOn ? sheet.open() : optOut.mutate({ body: { contactEmail: null } }))}
      />
      {sheet.isOpen && <OptInSheet onClose={sheet.close} />}
    </>
  );
}

function OptInSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['notifications', 'signIn']);
  const schema = z.object({
    contactEmail: z
      .string()
      .trim()
      .pipe(z.email(t('signIn:email.invalid'))),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { contactEmail: '' },
  });
  const optIn = useMutation({ ...useUpdateMeOptions(), ...INLINE_ERROR });
  const submitForm = handleSubmit((body) =>
    optIn.mutate(
      { body },
      { onSuccess: onClose, onError: (error) => setError('contactEmail', { message: getErrorMessage(error) }) },
    ),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      title={t('email.sheetTitle')}
      footer={<Button label={t('email.submit')} isLoading={optIn.isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="contactEmail"
        label={t('email.label')}
        hint={t('email.explanation')}
        placeholder={t('signIn:email.placeholder')}
        {...EMAIL_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
