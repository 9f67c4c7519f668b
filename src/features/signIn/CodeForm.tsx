import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { verifyCode } from '@/api/generated';
import { requestCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { INLINE_ERROR } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { CODE_INPUT_PROPS } from '@/components/codeInput';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useHardwareBack } from '@/components/useHardwareBack';
import { useSession } from '@/session/SessionProvider';

const CODE_LENGTH = 6;

type Props = { email: string; onChangeEmail(): void };

export function CodeForm({ email, onChangeEmail }: Props): ReactNode {
  const { t } = useTranslation('signIn');
  const { startSession } = useSession();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const codeRequest = useMutation({ ...requestCodeMutation(), onSuccess: () => showToast(t('code.resent')) });
  const verification = useMutation({
    ...INLINE_ERROR,
    mutationFn: async (digits: string) => {
      const { data } = await verifyCode({ body: { email, code: digits } });
      await startSession({ accountId: data.user.id, token: data.token }, email);
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  useHardwareBack(onChangeEmail);

  function submitCode(digits: string): void {
    if (digits.length !== CODE_LENGTH) setErrorMessage(t('code.invalid'));
    else if (!verification.isPending) verification.mutate(digits);
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '');
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  return (
    <>
      <Text variant="heading" role="heading">
        {t('code.title')}
      </Text>
      <Text variant="bodySmall" tone="muted">
        {t('code.message', { email })}
      </Text>
      <TextField
        label={t('code.label')}
        value={code}
        error={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...CODE_INPUT_PROPS}
        onChangeText={changeCode}
      />
      <Button label={t('code.submit')} isLoading={verification.isPending} onPress={() => submitCode(code)} />
      <ButtonRow>
        <Button variant="text" size="small" label={t('code.changeEmail')} onPress={onChangeEmail} />
        <Button
          variant="text"
          size="small"
          label={t('code.resend')}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate({ body: { email } })}
        />
      </ButtonRow>
    </>
  );
}
