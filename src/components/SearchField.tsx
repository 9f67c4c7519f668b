import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTROL_MAX_FONT_SCALE } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

type SearchFieldProps = InputProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
};

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder } = props;

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      leading={<Icon name="magnify" tone="muted" />}
      trailing={
        value.length > 0 && (
          <IconButton icon="close-circle" tone="muted" label={t('actions.clear')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
