import {
  type ComponentRef,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, maxFontScales, spacing, typography } from '../styles';
import { ActivityContext } from './ActivityContext';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './inputStyles';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<InputHandle>;
}

/** A text input whose label only screen readers get. TextField shows the label too. */
export function InputBox({
  label,
  icon,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  onChangeText,
  ...props
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const recordActivity = use(ActivityContext);
  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        isFocused && isInvalid && inputStyles.focusedInvalid,
        props.readOnly && inputStyles.disabled,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={maxFontScales.body}
        // Android would replace the form with a full-screen editor in landscape.
        disableFullscreenUI
        {...props}
        onChangeText={text => {
          recordActivity();
          onChangeText?.(text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md, marginVertical: -1 },
});
