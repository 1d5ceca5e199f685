import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GridColumn } from './dayGridModel';
import { listEmptySlots, toClockTime } from './dayLayout';
import { GridBlockView } from './GridBlockView';
import { getFrame, type TimeScale } from './timeScale';
import type { EditorActions } from './types';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../styles';
import type { IsoDate } from '../../utils/dates';

interface StaffColumnProps {
  column: GridColumn;
  date: IsoDate;
  isBookable: boolean;
  width: number;
  scale: TimeScale;
  actions: EditorActions;
}

export const StaffColumn = memo(function StaffColumnContent({
  column: { staffId, staffName, isActive, blocks },
  date,
  isBookable,
  width,
  scale,
  actions,
}: StaffColumnProps) {
  const { t } = useTranslation();
  const slots =
    isActive && isBookable ? listEmptySlots(scale.hours, blocks) : [];
  return (
    <View style={[styles.column, { width }]}>
      {slots.map(slot => {
        const time = toClockTime(slot.start);
        return (
          <Touchable
            key={time}
            aria-label={t('calendar.bookSlot', { time, staffName })}
            onPress={() => actions.bookSlot({ date, time, staffId })}
            style={[getFrame(scale, slot), styles.slot]}
          >
            {({ pressed }) => pressed && <View style={styles.pressed} />}
          </Touchable>
        );
      })}
      {blocks.map(block => (
        <GridBlockView
          key={'event' in block ? block.event.id : block.appointment.id}
          {...block}
          scale={scale}
          onOpenAppointment={actions.openAppointment}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  slot: { left: 0, right: 0 },
  pressed: { flex: 1, backgroundColor: colors.brandLight },
});
