import type { ReactNode } from 'react';

import { FieldError } from './FieldError';
import { InputBox, type InputProps } from './InputBox';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export type TextFieldProps = InputProps & {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Shows the length of `value` out of `maxLength`. */
  hasCounter?: boolean;
};

export function TextField({ label, hint, error, hasCounter, ...inputProps }: TextFieldProps): ReactNode {
  const { value = '', maxLength } = inputProps;

  return (
    <Stack gap="sm">
      <Row>
        <Text variant="label" isFlexible>
          {label}
        </Text>
        {hasCounter && (
          <Text variant="caption" tone="muted" isTabular>
            {value.length}/{maxLength}
          </Text>
        )}
      </Row>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
