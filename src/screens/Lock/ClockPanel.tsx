import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Clinic } from '../../services/api';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../styles';
import { toClinicDate, toClinicTime } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';

export function ClockPanel({ clinic }: { clinic: Clinic }) {
  const currentMinute = useAppSelector(state => state.clock.currentMinute);
  const date = formatIsoDate(
    toClinicDate(currentMinute, clinic.timezone),
    'long',
  );
  return (
    <View>
      <Text
        variant="display"
        color={colors.onPrimary}
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {toClinicTime(currentMinute, clinic.timezone)}
      </Text>
      <Text
        variant="consent"
        maxFontSizeMultiplier={1.3}
        color={colors.onDarkSecondary}
      >
        {date} · {clinic.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 64, lineHeight: 80 },
});
