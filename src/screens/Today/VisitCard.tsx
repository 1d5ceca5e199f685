import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBoardActions } from './BoardActions';
import { CustomerLabel, type VisitProps } from './CustomerLabel';
import { DraggableVisit, IGNORE_LONG_PRESS } from './drag/DraggableVisit';
import { MoreActionsButton } from './MoreActionsButton';
import { StaffLabel } from './StaffLabel';
import { VisitBadges } from './VisitBadges';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  useAppSelector,
  useClinicTimezone,
  useClinicToday,
  useIsOffline,
} from '../../store/hooks';
import { spacing } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';

const NEXT_STATUSES = {
  expected: 'waiting',
  waiting: 'in_progress',
  in_progress: 'discharged',
  discharged: null,
} as const;

/** The card of a customer who is expected or in the building. */
export const VisitCard = memo(function VisitCardContent({
  visit,
  hasNamesake,
}: VisitProps) {
  const { t } = useTranslation();
  const actions = useBoardActions();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const isPending = useAppSelector(state => visit.id in state.pendingVisits);
  const nextStatus =
    visit.status === 'expected' && visit.date !== today
      ? null
      : NEXT_STATUSES[visit.status];

  return (
    <DraggableVisit visit={visit}>
      <Card style={styles.card}>
        <Touchable
          {...IGNORE_LONG_PRESS}
          onPress={() => actions.openChart(visit)}
          style={styles.details}
        >
          <CustomerLabel
            visit={visit}
            hasNamesake={hasNamesake}
            variant="cardTitle"
          />
          <Text variant="caption" numberOfLines={2}>
            <Text variant="captionStrong">
              {visit.start_at
                ? toClinicTime(visit.start_at, timezone)
                : t('today.walkIn')}
            </Text>
            {visit.procedure_type !== '' && ` · ${visit.procedure_type}`}
          </Text>
          <StaffLabel visit={visit} />
          <VisitBadges visit={visit} />
        </Touchable>
        <View style={styles.actions}>
          {nextStatus ? (
            <Button
              variant="tonal"
              label={t(`today.steps.${nextStatus}`)}
              accessibilityLabel={t('today.card.actionFor', {
                action: t(`today.steps.${nextStatus}`),
                name: visit.customer_name,
              })}
              disabled={isOffline || isPending}
              onPress={() => actions.moveToStatus(visit, nextStatus)}
              style={styles.mainAction}
            />
          ) : (
            <Button
              variant="tonal"
              label={t('today.actions.openChart')}
              onPress={() => actions.openChart(visit)}
              style={styles.mainAction}
            />
          )}
          <MoreActionsButton visit={visit} />
        </View>
      </Card>
    </DraggableVisit>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  details: { padding: spacing.md, paddingBottom: 6 },
  actions: {
    flexDirection: 'row',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
  },
  mainAction: { flex: 1, paddingHorizontal: spacing.xs },
});
