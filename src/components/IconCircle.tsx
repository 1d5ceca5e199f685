import { StyleSheet, View } from 'react-native';

import { radius, type Tone, tones } from '../styles';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 52,
}: IconCircleProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
