import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

/** The groupware password. Autofill is off, because several people share the device. */
export function PasswordField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <Button
      variant="text"
      iconOnly
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(
        isVisible ? 'access.signIn.hidePassword' : 'access.signIn.showPassword',
      )}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      {...props}
      label={t('access.signIn.password')}
      icon="lock-outline"
      trailing={visibilityButton}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
    />
  );
}
