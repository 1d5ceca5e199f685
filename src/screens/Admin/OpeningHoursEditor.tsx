import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  applyOpeningHours,
  DEFAULT_PERIOD,
  ISO_WEEKDAYS,
  type IsoWeekday,
  type OpeningHoursValues,
  type Period,
  validateOpeningHours,
} from './openingHoursForm';
import { Button } from '../../components/Button';
import { EditorSheet } from '../../components/EditorSheet';
import { Field } from '../../components/Field';
import { getFieldError } from '../../components/formFields';
import { Pill, PillRow } from '../../components/Pill';
import { TimeField } from '../../components/TimeField';
import {
  type OpeningInterval,
  useSetOpeningHoursMutation,
} from '../../services/api';
import { spacing } from '../../styles';

const MAX_PERIOD_COUNT = 4;

interface OpeningHoursEditorProps {
  /** The live week. A save is checked against the one that the editor opened or reloaded with. */
  week: OpeningInterval[];
  initialValues: OpeningHoursValues;
  onClose(): void;
}

export function OpeningHoursEditor({
  week,
  initialValues,
  onClose,
}: OpeningHoursEditorProps) {
  const { t } = useTranslation();
  const [setOpeningHours, { error, reset: clearError }] =
    useSetOpeningHoursMutation();
  const [baseWeek, setBaseWeek] = useState(week);
  const form = useFormik<OpeningHoursValues>({
    initialValues,
    validate: validateOpeningHours,
    async onSubmit(values) {
      const result = await setOpeningHours({
        body: {
          intervals: applyOpeningHours(baseWeek, values),
          previous_intervals: baseWeek,
        },
      });
      if (!result.error) {
        onClose();
      }
    },
  });
  const { weekdays, periods } = form.values;
  const setPeriods = (next: Period[]) => form.setFieldValue('periods', next);

  function toggleWeekday(weekday: IsoWeekday) {
    form.setFieldValue(
      'weekdays',
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday],
    );
  }

  function reloadWeek() {
    setBaseWeek(week);
    clearError();
  }

  function renderTimeField(index: number, key: keyof Period) {
    const name = `periods.${index}.${key}`;
    const meta = form.getFieldMeta(name);
    return (
      <TimeField
        label={t(`admin.openingHours.${key}`)}
        value={meta.value}
        error={form.submitCount > 0 ? meta.error : undefined}
        onChangeText={text => form.setFieldValue(name, text)}
        style={styles.fill}
      />
    );
  }

  return (
    <EditorSheet
      title={t('admin.openingHours.title')}
      form={form}
      error={error}
      onReload={reloadWeek}
      onClose={onClose}
    >
      <Field
        label={t('admin.openingHours.days')}
        hint={t('admin.openingHours.daysHint')}
        error={getFieldError(form, 'weekdays')}
      >
        <PillRow>
          {ISO_WEEKDAYS.map(weekday => (
            <Pill
              key={weekday}
              isCheckbox
              label={t(`admin.openingHours.weekdays.${weekday}`)}
              selected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </PillRow>
      </Field>
      <Field label={t('admin.openingHours.status')}>
        <PillRow>
          <Pill
            label={t('admin.openingHours.open')}
            selected={periods.length > 0}
            onPress={() =>
              setPeriods(periods.length > 0 ? periods : [DEFAULT_PERIOD])
            }
          />
          <Pill
            label={t('admin.openingHours.closed')}
            selected={periods.length === 0}
            onPress={() => setPeriods([])}
          />
        </PillRow>
      </Field>
      {periods.map((_period, index) => (
        <View key={index} style={styles.period}>
          {renderTimeField(index, 'opens_at')}
          {renderTimeField(index, 'closes_at')}
        </View>
      ))}
      <View style={styles.actions}>
        {periods.length > 0 && periods.length < MAX_PERIOD_COUNT && (
          <Button
            variant="tonal"
            icon="plus"
            label={t('admin.openingHours.addPeriod')}
            onPress={() =>
              setPeriods([...periods, { opens_at: '', closes_at: '' }])
            }
            style={styles.addPeriod}
          />
        )}
        {periods.length > 1 && (
          <Button
            variant="dangerText"
            label={t('admin.openingHours.removePeriod')}
            onPress={() => setPeriods(periods.slice(0, -1))}
          />
        )}
      </View>
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addPeriod: { maxWidth: '100%' },
  fill: { flex: 1 },
});
