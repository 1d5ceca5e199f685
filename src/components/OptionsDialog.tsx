import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../styles';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line. For a disabled option it gives the reason. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
  isDestructive?: boolean;
}

interface OptionsDialogProps<Value> {
  title: string;
  message?: string;
  options: Option<Value>[];
  /** Makes the options radio buttons. Omit it for a list of actions. */
  selectedValue?: Value | null;
  /** Called after onClose, so it may open another dialog through the same state. */
  onSelect(value: Value): void;
  onClose(): void;
  /** Notices, above the options. */
  children?: ReactNode;
}

/** A list of values or actions. One tap chooses and closes. */
export function OptionsDialog<Value extends string | null>({
  title,
  message,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionsDialogProps<Value>) {
  const { t } = useTranslation();
  const isChoice = selectedValue !== undefined;

  function renderOption({
    value,
    label,
    detail,
    icon,
    disabled,
    isDestructive,
  }: Option<Value>) {
    const isSelected = value === selectedValue;
    const enabledColor = isDestructive ? colors.error : colors.text;
    const color = disabled ? colors.outline : enabledColor;
    return (
      <Touchable
        key={String(value)}
        role={isChoice ? 'radio' : 'button'}
        aria-checked={isChoice ? isSelected : undefined}
        disabled={disabled}
        onPress={() => {
          onClose();
          onSelect(value);
        }}
        style={[styles.option, isSelected && styles.selected]}
      >
        {icon && (
          <Icon
            name={icon}
            size={22}
            color={color === colors.text ? colors.primary : color}
          />
        )}
        <View style={styles.labels}>
          <Text variant="bodyStrong" color={color}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={colors.textSecondary}>
              {detail}
            </Text>
          )}
        </View>
        {isSelected && <Icon name="check" color={colors.onPrimaryContainer} />}
      </Touchable>
    );
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <Button
          variant="outlined"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    >
      {children}
      <View style={styles.list}>{options.map(renderOption)}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primaryContainer },
  labels: { flex: 1 },
});
