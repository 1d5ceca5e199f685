import { useTranslation } from 'react-i18next';

import type { FieldProps } from './Field';
import { TextField } from './TextField';
import { parseTimeInput } from '../utils/parseTimeInput';

interface TimeFieldProps extends FieldProps {
  /** The text as typed; read it with parseTimeInput. It becomes `HH:mm` on blur. */
  value: string;
  onChangeText(value: string): void;
  readOnly?: boolean;
}

export function TimeField(props: TimeFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      icon="clock-outline"
      placeholder={t('common.timePlaceholder')}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      onBlur={() =>
        props.onChangeText(parseTimeInput(props.value) ?? props.value)
      }
    />
  );
}
