import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClinicToday } from '../store/hooks';
import { colors, MIN_TOUCH_SIZE, radius, useLayout } from '../styles';
import { Button } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { formatIsoDate, type IsoDate } from '../utils/dates';
import { getMonthStart, isInMonth, listMonthWeeks } from '../utils/monthGrid';

interface MonthPickerProps {
  /** The first day of the month shown. */
  month: IsoDate;
  onChangeMonth(month: IsoDate): void;
  value: IsoDate | null;
  onSelect(date: IsoDate): void;
  isAllowed?(date: IsoDate): boolean;
  /** Drawn below a day's number. */
  renderMarker?(date: IsoDate): ReactNode;
}

export function MonthPicker({
  month,
  onChangeMonth,
  value,
  onSelect,
  isAllowed = () => true,
  renderMarker,
}: MonthPickerProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const { isShort } = useLayout();
  const weeks = listMonthWeeks(month);

  function renderDay(date: IsoDate) {
    if (!isInMonth(date, month)) {
      return <View key={date} style={styles.blankDay} />;
    }
    const isSelected = date === value;
    const textColor = isAllowed(date) ? colors.text : colors.outline;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatIsoDate(date, 'long')}
        aria-checked={isSelected}
        disabled={!isAllowed(date)}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          isShort && styles.shortDay,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isAllowed(date) ? 'bodyStrong' : 'body'}
          color={isSelected ? colors.onPrimary : textColor}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(-2))}
        </Text>
        {renderMarker?.(date)}
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          variant="text"
          icon="chevron-left"
          iconOnly
          label={t('common.previousMonth')}
          onPress={() => onChangeMonth(getMonthStart(month, -1))}
        />
        <Text variant="cardTitle" style={styles.centered}>
          {formatIsoDate(month, 'month')}
        </Text>
        <Button
          variant="text"
          icon="chevron-right"
          iconOnly
          label={t('common.nextMonth')}
          onPress={() => onChangeMonth(getMonthStart(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        <View style={styles.row}>
          {weeks[0]?.map(date => (
            <Text
              key={date}
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={1.3}
              style={styles.centered}
            >
              {formatIsoDate(date, 'weekday')}
            </Text>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]} style={styles.row}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Room for the weekday row and six weeks, so that the arrows stay in place between months.
  grid: { minHeight: MIN_TOUCH_SIZE * 6.5 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { flex: 1, textAlign: 'center' },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  shortDay: { minHeight: 44 },
  blankDay: { flex: 1 },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
});
