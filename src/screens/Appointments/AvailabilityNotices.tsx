import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeConflict, describeOverlap } from './appointmentText';
import { Notice } from '../../components/Notice';
import {
  type CheckAvailabilityApiArg,
  useCheckAvailabilityQuery,
} from '../../services/api';
import { useClinicTimezone, useIsOffline } from '../../store/hooks';
import { spacing } from '../../styles';

/** Shows the conflicts and overlaps of the chosen time before it is saved. */
export function AvailabilityNotices({
  request,
}: {
  request: CheckAvailabilityApiArg;
}) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const { currentData, isError, refetch } = useCheckAvailabilityQuery(request);

  if (!currentData) {
    return isError && !isOffline ? (
      <Notice
        tone="neutral"
        message={t('appointments.availability.failed')}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    ) : null;
  }
  const { conflicts, overlaps, is_outside_opening_hours } = currentData;
  if (conflicts.length + overlaps.length === 0 && !is_outside_opening_hours) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {conflicts.map(event => (
        <Notice key={event.id} message={describeConflict(event, timezone)} />
      ))}
      {overlaps.map(overlap => (
        <Notice
          key={overlap.id}
          tone="warning"
          icon="information-outline"
          message={describeOverlap(overlap, timezone)}
        />
      ))}
      {is_outside_opening_hours && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('appointments.availability.outsideOpeningHours')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
