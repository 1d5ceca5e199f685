import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { isSameBodyArea } from './photoItems';
import { Field } from '../../components/Field';
import { bindTextField } from '../../components/formFields';
import { Pill, PillRow } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { type PhotoDetails, type PhotoKind, schemas } from '../../services/api';
import { validateWithSchema } from '../../utils/validation';

export type PhotoFormValues = Omit<PhotoDetails, 'taken_at'>;

const formSchema = schemas.UpdatePhotoBody.omit({ taken_at: true });

export function validatePhotoForm(
  values: PhotoFormValues,
): Record<string, string> {
  return validateWithSchema(formSchema, values);
}

interface ControlProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function KindControl(props: ControlProps<PhotoKind>) {
  const { t } = useTranslation();
  const options = formSchema.shape.kind.options.map(value => ({
    value,
    label: t(`photos.kinds.${value}`),
  }));
  return <SegmentedControl {...props} options={options} />;
}

export function BodyAreaPills({ value, onChange }: ControlProps<string>) {
  const { t } = useTranslation();
  return t('photos.bodyAreas', { returnObjects: true }).map(bodyArea => (
    <Pill
      key={bodyArea}
      label={bodyArea}
      selected={isSameBodyArea(bodyArea, value)}
      onPress={() => onChange(bodyArea)}
    />
  ));
}

export function PhotoFields<Values extends PhotoFormValues>({
  form,
}: {
  form: FormikProps<Values>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('photos.fields.kind')}>
        <KindControl
          value={form.values.kind}
          onChange={kind => form.setFieldValue('kind', kind)}
        />
      </Field>
      <TextField
        {...bindTextField(form, 'note')}
        multiline
        label={t('photos.fields.note')}
        placeholder={t('common.optional')}
      />
      <TextField
        {...bindTextField(form, 'body_area')}
        label={t('photos.fields.bodyArea')}
        placeholder={t('photos.fields.bodyAreaPlaceholder')}
        hint={t('photos.fields.bodyAreaHint')}
      />
      <PillRow>
        <BodyAreaPills
          value={form.values.body_area}
          onChange={bodyArea => form.setFieldValue('body_area', bodyArea)}
        />
      </PillRow>
    </>
  );
}
