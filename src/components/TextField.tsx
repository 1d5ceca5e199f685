import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({
  label,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox {...inputProps} label={label} isInvalid={Boolean(error)} />
    </Field>
  );
}
