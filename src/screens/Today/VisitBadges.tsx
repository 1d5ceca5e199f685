import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVisitTimer } from './useVisitTimer';
import { Badge } from '../../components/Badge';
import type { Visit } from '../../services/api';
import { isInBuilding } from '../../store/boardSlice';
import { useAppSelector, useClinicToday } from '../../store/hooks';
import { spacing } from '../../styles';
import { formatIsoDate } from '../../utils/dates';

/** The room, the timer and anything unusual about the visit. */
export function VisitBadges({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const timer = useVisitTimer(visit);
  const roomName = useAppSelector(
    state => state.board.rooms.find(room => room.id === visit.room_id)?.name,
  );
  if (!timer && !isInBuilding(visit)) {
    return null;
  }
  return (
    <View style={styles.row}>
      {isInBuilding(visit) && roomName !== undefined && (
        <Badge
          label={roomName}
          tone="primary"
          icon="map-marker-outline"
          hasEdge={false}
        />
      )}
      {timer && <Badge {...timer} />}
      {isInBuilding(visit) && visit.date < today && (
        <Badge
          label={t('today.card.since', {
            date: formatIsoDate(visit.date, 'short'),
          })}
          tone="warning"
          icon="weather-night"
        />
      )}
      {visit.is_appointment_cancelled && (
        <Badge
          label={t('today.card.cancelled')}
          tone="error"
          icon="calendar-remove-outline"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
