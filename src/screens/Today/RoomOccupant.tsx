import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBoardActions } from './BoardActions';
import { CustomerLabel, type VisitProps } from './CustomerLabel';
import { DraggableVisit, IGNORE_LONG_PRESS } from './drag/DraggableVisit';
import { useVisitTimer } from './useVisitTimer';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector, useClinicToday } from '../../store/hooks';
import { colors, radius, spacing, tones, visitStatusTones } from '../../styles';
import { formatIsoDate } from '../../utils/dates';

/** A customer in a room. It has no space for buttons, so a tap opens the visit's actions. */
export const RoomOccupant = memo(function RoomOccupantContent({
  visit,
  hasNamesake,
}: VisitProps) {
  const { t } = useTranslation();
  const { openDialog } = useBoardActions();
  const today = useClinicToday();
  const timer = useVisitTimer(visit);
  const isPending = useAppSelector(state => visit.id in state.pendingVisits);
  const { foreground, background } =
    tones[timer?.tone ?? visitStatusTones[visit.status]];
  const summary = [
    t(`common.visitStatuses.${visit.status}`),
    (visit.status === 'in_progress' && visit.staff_name) ||
      visit.procedure_type,
    visit.date < today &&
      t('today.card.since', { date: formatIsoDate(visit.date, 'short') }),
    visit.is_appointment_cancelled && t('today.card.cancelled'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <DraggableVisit visit={visit}>
      <Touchable
        {...IGNORE_LONG_PRESS}
        disabled={isPending}
        onPress={() => openDialog({ kind: 'actions', visit })}
        style={[styles.occupant, { backgroundColor: background }]}
      >
        <Avatar
          name={visit.customer_name}
          size={36}
          color={foreground}
          backgroundColor={colors.surface}
        />
        <View style={styles.fill}>
          <View style={styles.firstLine}>
            <View style={styles.fill}>
              <CustomerLabel
                visit={visit}
                hasNamesake={hasNamesake}
                variant="bodyStrong"
              />
            </View>
            <Text variant="captionStrong" color={foreground}>
              {timer?.label}
            </Text>
          </View>
          <Text variant="caption" color={foreground}>
            {summary}
          </Text>
        </View>
      </Touchable>
    </DraggableVisit>
  );
});

const styles = StyleSheet.create({
  occupant: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
