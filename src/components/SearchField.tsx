import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { InputBox } from './InputBox';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      {...props}
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value !== '' && (
          <Button
            variant="text"
            icon="close"
            iconOnly
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
