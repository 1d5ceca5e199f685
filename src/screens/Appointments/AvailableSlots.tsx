import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Field } from '../../components/Field';
import { Pill, PillRow } from '../../components/Pill';
import { Text } from '../../components/Text';
import {
  type ListAvailableSlotsApiArg,
  useListAvailableSlotsQuery,
} from '../../services/api';
import { useClinicTimezone } from '../../store/hooks';
import { colors } from '../../styles';
import { toClinicDate, toClinicTime, toInstant } from '../../utils/clinicTime';
import { addDaysToDate, formatIsoDate, type IsoDate } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

interface AvailableSlotsProps {
  request: Omit<ListAvailableSlotsApiArg, 'from'>;
  staffName: string;
  date: IsoDate;
  /** The form's start time. Without one, the search starts at the beginning of `date`. */
  startAt: string | undefined;
  onSelect(startAt: string): void;
}

/** Adds as much of the slot's date as distinguishes it from `formDate`. */
function formatSlot(slot: string, formDate: IsoDate, timezone: string): string {
  const date = toClinicDate(slot, timezone);
  const time = toClinicTime(slot, timezone);
  if (date === formDate) {
    return time;
  }
  const isWithinWeek =
    date > formDate && date < addDaysToDate(formDate, DAYS_PER_WEEK);
  return `${formatIsoDate(date, isWithinWeek ? 'weekday' : 'short')} ${time}`;
}

export function AvailableSlots({
  request,
  staffName,
  date,
  startAt,
  onSelect,
}: AvailableSlotsProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  // Choosing a slot keeps the search that found it, so the other slots stay available.
  const [selection, setSelection] = useState<{
    slot: string;
    from: string | null;
  }>();
  // In some time zones daylight saving skips midnight.
  const dayStart =
    toInstant(date, '00:00', timezone) ?? toInstant(date, '01:00', timezone);
  const from =
    selection && selection.slot === startAt
      ? selection.from
      : (startAt ?? dayStart);
  const {
    currentData: slots,
    isError,
    refetch,
  } = useListAvailableSlotsQuery(
    from === null ? skipToken : { ...request, from },
    { refetchOnMountOrArgChange: true },
  );

  return (
    <Field label={t('appointments.slots.title', { name: staffName })}>
      <PillRow style={styles.row}>
        {slots?.map(slot => (
          <Pill
            key={slot}
            label={formatSlot(slot, date, timezone)}
            selected={
              startAt !== undefined && Date.parse(slot) === Date.parse(startAt)
            }
            onPress={() => {
              setSelection({ slot, from });
              onSelect(slot);
            }}
          />
        ))}
        {slots?.length === 0 && (
          <Text color={colors.textSecondary}>
            {t('appointments.slots.none')}
          </Text>
        )}
        {!slots && !isError && (
          <ActivityIndicator
            color={colors.primary}
            aria-label={t('appointments.slots.loading')}
          />
        )}
        {!slots && isError && (
          <>
            <Text color={colors.textSecondary}>
              {t('appointments.slots.failed')}
            </Text>
            <Pill label={t('common.tryAgain')} onPress={refetch} />
          </>
        )}
      </PillRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, alignItems: 'center' },
});
