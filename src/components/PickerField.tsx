import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, spacing } from '../styles';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  onPress(): void;
  icon?: IconName;
  disabled?: boolean;
}

/** A field that shows a chosen value and opens a picker. */
export function PickerField({
  valueLabel,
  onPress,
  icon,
  disabled,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const shownValue = valueLabel ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${shownValue}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          inputStyles.box,
          Boolean(fieldProps.error) && inputStyles.invalid,
          disabled && inputStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} />}
        <Text
          numberOfLines={fontScale > 1 ? 2 : 1}
          color={valueLabel ? colors.text : colors.textSecondary}
          style={styles.value}
        >
          {shownValue}
        </Text>
        {!icon && !disabled && <Icon name="chevron-down" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
