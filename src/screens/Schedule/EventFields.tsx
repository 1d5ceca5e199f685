import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { listCreatableKinds } from './eventPermissions';
import type { EventValues } from './eventValues';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { bindTextField, getFieldError } from '../../components/formFields';
import { Pill, PillRow } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { TimeField } from '../../components/TimeField';
import { useProfile } from '../../store/hooks';
import { addDaysToDate, type IsoDate } from '../../utils/dates';

export function EventFields({ form }: { form: FormikProps<EventValues> }) {
  const { t } = useTranslation();
  const kinds = listCreatableKinds(useProfile());
  const { values } = form;

  /** Moves the end date by as many days, so that the event keeps its length. */
  function changeStartDate(date: IsoDate) {
    const dayCount = differenceInCalendarDays(
      parseISO(date),
      parseISO(values.start_date),
    );
    form.setValues({
      ...values,
      start_date: date,
      end_date: addDaysToDate(values.end_date, dayCount),
    });
  }

  const startDateField = (
    <DateField
      label={t(values.all_day ? 'schedule.firstDay' : 'schedule.startDate')}
      value={values.start_date}
      onChange={changeStartDate}
    />
  );
  const endDateField = (
    <DateField
      label={t(values.all_day ? 'schedule.lastDay' : 'schedule.endDate')}
      value={values.end_date}
      minDate={values.start_date}
      error={getFieldError(form, 'end_date')}
      onChange={date => form.setFieldValue('end_date', date)}
    />
  );

  return (
    <>
      <Field
        label={t('schedule.kind')}
        hint={t(`schedule.kindHints.${values.kind}`)}
      >
        <PillRow role="radiogroup" aria-label={t('schedule.kind')}>
          {kinds.map(kind => (
            <Pill
              key={kind}
              label={t(`schedule.kinds.${kind}`)}
              selected={kind === values.kind}
              onPress={() => form.setFieldValue('kind', kind)}
            />
          ))}
        </PillRow>
      </Field>
      <TextField
        label={t('schedule.title')}
        {...bindTextField(form, 'title')}
      />
      <SegmentedControl
        options={[
          { value: 'timed', label: t('schedule.timed') },
          { value: 'allDay', label: t('common.allDay') },
        ]}
        value={values.all_day ? 'allDay' : 'timed'}
        onChange={value => form.setFieldValue('all_day', value === 'allDay')}
      />
      {values.all_day ? (
        <FieldRow>
          {startDateField}
          {endDateField}
        </FieldRow>
      ) : (
        <>
          <FieldRow>
            {startDateField}
            <TimeField
              label={t('schedule.startTime')}
              {...bindTextField(form, 'start_time')}
            />
          </FieldRow>
          <FieldRow>
            {endDateField}
            <TimeField
              label={t('schedule.endTime')}
              {...bindTextField(form, 'end_time')}
            />
          </FieldRow>
        </>
      )}
    </>
  );
}
