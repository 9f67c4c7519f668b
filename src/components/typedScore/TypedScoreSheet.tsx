import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScoringOptions } from '@/scoring';
import type { TypedResult } from '@/sync';

import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';
import { TypedScoreFields, type TypedScoreFieldsProps } from './TypedScoreFields';
import { useTypedScoreForm } from './useTypedScoreForm';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> &
  Omit<TypedScoreFieldsProps, 'form'> & {
    title?: string;
    options: ScoringOptions;
    initialResult?: TypedResult;
    isSubmitting?: boolean;
    onSubmit: (result: TypedResult) => void;
    onDirtyChange?: (isDirty: boolean) => void;
  };

/** Takes a finished or early-ended score. What was typed is kept while the sheet is closed. */
export function TypedScoreSheet(props: Props): ReactNode {
  const { isOpen, onClose, title, options, initialResult, isSubmitting, onSubmit, onDirtyChange, ...fieldsProps } =
    props;
  const { t } = useTranslation('matchSetup');
  const form = useTypedScoreForm(options, initialResult);

  useEffect(() => onDirtyChange?.(form.isDirty), [form.isDirty, onDirtyChange]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title ?? t('typedScore.title')}
      footer={<Button label={t('typedScore.save')} isLoading={isSubmitting} onPress={() => form.submit(onSubmit)} />}
    >
      <TypedScoreFields {...fieldsProps} form={form} />
    </Sheet>
  );
}
