import type { FormikProps } from 'formik';

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText(value: string): void;
}

/** Returns a field's error once the user has tried to submit. */
export function getFieldError<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): string | undefined {
  return form.submitCount > 0 ? form.getFieldMeta(name).error : undefined;
}

/** Connects a TextField or TimeField to a Formik string value. */
export function bindTextField<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): TextFieldBinding {
  return {
    value: form.getFieldMeta<string>(name).value,
    error: getFieldError(form, name),
    onChangeText: value => form.setFieldValue(name, value),
  };
}
