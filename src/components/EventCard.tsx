import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ScheduleEvent } from '../services/api';
import { useClinicTimezone } from '../store/hooks';
import { eventKindTones, radius, spacing, tones } from '../styles';
import { Text } from './Text';
import { formatEventPeriod } from '../utils/formatEventPeriod';

interface EventCardProps {
  event: ScheduleEvent;
  style?: StyleProp<ViewStyle>;
}

export function EventCard({ event, style }: EventCardProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const { foreground, background } = tones[eventKindTones[event.kind]];
  return (
    <View style={[styles.card, { backgroundColor: background }, style]}>
      <Text variant="captionStrong" color={foreground}>
        {formatEventPeriod(event, timezone)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {event.title}
      </Text>
      <Text variant="caption" color={foreground} numberOfLines={1}>
        {event.kind === 'personal'
          ? event.owner_name
          : t(`common.eventKinds.${event.kind}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
