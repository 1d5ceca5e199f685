import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { parseExpiryInput } from './materialInput';
import {
  BLANK_MATERIAL,
  type MaterialValues,
  MAX_MATERIAL_COUNT,
  type ProcedureValues,
} from './procedureForm';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/FieldRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { colors, radius, spacing, typography } from '../../../styles';

interface MaterialFieldsProps {
  form: FormikProps<ProcedureValues>;
}

function MaterialRow({ form, index }: MaterialFieldsProps & { index: number }) {
  const { t } = useTranslation();
  const labelHeight =
    typography.caption.lineHeight * useWindowDimensions().fontScale +
    spacing.xs;
  const number = index + 1;

  function bindField(name: keyof MaterialValues) {
    const path = `materials.${index}.${name}`;
    const { value, error } = form.getFieldMeta<string>(path);
    return {
      value,
      error: form.submitCount > 0 ? error : undefined,
      onChangeText: (text: string) => form.setFieldValue(path, text),
      autoCorrect: false,
    };
  }

  const expiryField = bindField('expires_on');
  const expiryDate = parseExpiryInput(expiryField.value);
  const removeMaterial = () =>
    form.setFieldValue(
      'materials',
      form.values.materials.filter(
        (_material, otherIndex) => otherIndex !== index,
      ),
    );

  return (
    <View
      role="group"
      aria-label={t('chart.materials.numbered', { number })}
      style={styles.material}
    >
      <View style={styles.row}>
        <TextField
          {...bindField('product')}
          label={t('chart.materials.product')}
          autoFocus={form.values.materials[index] === BLANK_MATERIAL}
          style={styles.product}
        />
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          iconOnly
          label={t('chart.materials.remove', { number })}
          onPress={removeMaterial}
          style={{ marginTop: labelHeight }}
        />
      </View>
      <FieldRow>
        <TextField
          {...bindField('quantity')}
          label={t('chart.materials.quantity')}
          keyboardType="decimal-pad"
        />
        <TextField
          {...bindField('unit')}
          label={t('chart.materials.unit')}
          placeholder={t('chart.materials.unitPlaceholder')}
          autoCapitalize="none"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          {...bindField('lot')}
          label={t('chart.materials.lot')}
          autoCapitalize="characters"
        />
        <TextField
          {...expiryField}
          label={t('chart.materials.expiry')}
          placeholder={t('chart.materials.expiryPlaceholder')}
          keyboardType="numbers-and-punctuation"
          onBlur={() =>
            expiryField.onChangeText(expiryDate ?? expiryField.value)
          }
        />
      </FieldRow>
      {expiryDate !== null && expiryDate < form.values.date && (
        <Notice tone="warning" message={t('chart.materials.expired')} />
      )}
    </View>
  );
}

export function MaterialFields({ form }: MaterialFieldsProps) {
  const { t } = useTranslation();
  const { materials } = form.values;
  return (
    <View style={styles.section}>
      <Text variant="cardTitle" role="heading">
        {t('chart.materials.title')}
      </Text>
      {materials.map((_material, index) => (
        <MaterialRow key={index} form={form} index={index} />
      ))}
      {materials.length < MAX_MATERIAL_COUNT && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('chart.materials.add')}
          onPress={() =>
            form.setFieldValue('materials', [...materials, BLANK_MATERIAL])
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  material: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  product: { flex: 1 },
});
