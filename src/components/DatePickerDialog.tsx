import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import { MonthPicker } from './MonthPicker';
import { useClinicToday } from '../store/hooks';
import { useLayout } from '../styles';
import type { IsoDate } from '../utils/dates';
import { getMonthStart } from '../utils/monthGrid';

interface DatePickerDialogProps {
  title: string;
  value: IsoDate | null;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onSelect(date: IsoDate): void;
  onClose(): void;
}

/** Drawn by the app, because the platform's picker is a native window above the lock screen. */
export function DatePickerDialog({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerDialogProps) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const today = useClinicToday();
  const [month, setMonth] = useState(getMonthStart(value ?? today));

  const isAllowed = (date: IsoDate) =>
    date >= (minDate ?? date) && date <= (maxDate ?? date);

  function selectDate(date: IsoDate) {
    onClose();
    onSelect(date);
  }

  const actions = (
    <>
      <Button
        variant="text"
        label={t('common.today')}
        disabled={!isAllowed(today)}
        onPress={() => selectDate(today)}
      />
      <Button variant="outlined" label={t('common.close')} onPress={onClose} />
    </>
  );

  // In a short window, pinned actions would cover the last weeks of the month.
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={isShort ? undefined : actions}
    >
      <MonthPicker
        month={month}
        onChangeMonth={setMonth}
        value={value}
        onSelect={selectDate}
        isAllowed={isAllowed}
      />
      {isShort && <ButtonRow>{actions}</ButtonRow>}
    </Dialog>
  );
}
