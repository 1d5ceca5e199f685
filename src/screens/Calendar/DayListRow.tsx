import { StyleSheet, View } from 'react-native';

import { AppointmentRow } from './AppointmentRow';
import type { DayListItem } from './dayListItems';
import { FreeIntervalRow } from './FreeIntervalRow';
import type { EditorActions } from './types';
import { EventCard } from '../../components/EventCard';

interface DayListRowProps {
  item: DayListItem;
  actions: EditorActions;
}

export function DayListRow({ item, actions }: DayListRowProps) {
  switch (item.type) {
    case 'appointment':
      return (
        <AppointmentRow
          appointment={item.appointment}
          onPress={actions.openAppointment}
        />
      );
    case 'free':
      return (
        <FreeIntervalRow
          interval={item.interval}
          staffName={item.staffName}
          onPress={actions.bookSlot}
        />
      );
    case 'event':
      return (
        <View style={styles.event}>
          <EventCard event={item.event} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  event: { marginTop: 6 },
});
