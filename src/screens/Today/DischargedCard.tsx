import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBoardActions } from './BoardActions';
import { CustomerLabel, type VisitProps } from './CustomerLabel';
import { MoreActionsButton } from './MoreActionsButton';
import { StaffLabel } from './StaffLabel';
import { formatMinutes, getFinishedWait } from './waitTimes';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useClinicTimezone } from '../../store/hooks';
import { colors, radius, spacing } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';

export const DischargedCard = memo(function DischargedCardContent({
  visit,
  hasNamesake,
}: VisitProps) {
  const { t } = useTranslation();
  const { openChart } = useBoardActions();
  const timezone = useClinicTimezone();
  const wait = getFinishedWait(visit);
  const summary = [
    visit.discharged_at &&
      t('today.card.left', {
        time: toClinicTime(visit.discharged_at, timezone),
      }),
    wait && t('today.card.waited', { duration: formatMinutes(wait.minutes) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.card}>
      <Touchable onPress={() => openChart(visit)} style={styles.details}>
        <View style={styles.besideButton}>
          <CustomerLabel
            visit={visit}
            hasNamesake={hasNamesake}
            variant="bodyStrong"
          />
        </View>
        <Text variant="caption" color={colors.textSecondary}>
          {summary || visit.procedure_type}
        </Text>
        <StaffLabel visit={visit} />
      </Touchable>
      <View style={styles.button}>
        <MoreActionsButton visit={visit} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
  details: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  besideButton: { marginRight: spacing.xxl },
  button: { position: 'absolute', top: -2, right: 0 },
});
