import i18next from 'i18next';
import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from './FormTextField';

const NAME_LENGTH = { min: 2, max: 60 };

export const nameSchema = z
  .string()
  .trim()
  .min(NAME_LENGTH.min, { error: () => i18next.t('name.invalid', NAME_LENGTH) });

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  placeholder: string;
};

/** The name of a club, ladder or tournament, which `nameSchema` validates. */
export function NameField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('name.label')}
      maxLength={NAME_LENGTH.max}
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
}
