import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createReportMutation } from '@/api/generated/@tanstack/react-query.gen';
import { zReportReason } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/ChipChoice';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { goBack } from '@/components/goBack';
import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';

const DETAILS_MAX_LENGTH = 500;

/** `name` is that of the player with `userId`, or of the club with `clubId`. */
export type ReportSubject = { name: string; userId?: string; clubId?: string };

export function ReportScreen({ name, userId, clubId }: ReportSubject): ReactNode {
  const { t } = useTranslation('moderation');
  const schema = z.object({ reason: z.enum(zReportReason.options, t('report.reasonMissing')), details: z.string() });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { details: '' },
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const report = useMutation({
    ...createReportMutation(),
    onSuccess: () => {
      showToast(t('report.sent'));
      goBack();
    },
  });

  return (
    <FormScreen
      hasUnsavedInput={formState.isDirty}
      title={t('report.title')}
      footer={
        <Button
          label={t('report.send')}
          isLoading={report.isPending}
          onPress={handleSubmit((values) => report.mutate({ body: { userId, clubId, ...values } }))}
        />
      }
    >
      <ChipChoice
        label={t('report.heading')}
        options={zReportReason.options.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="details"
        label={t('report.details')}
        multiline
        hasCounter
        maxLength={DETAILS_MAX_LENGTH}
      />
      <Text variant="bodySmall" tone="muted">
        {t('report.privacy', { name })}
      </Text>
    </FormScreen>
  );
}
