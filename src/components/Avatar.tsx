import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../styles';
import { Text } from './Text';
import { getInitials } from '../utils/names';

const LARGE_SIZE = 56;

interface AvatarProps {
  name: string;
  size?: number;
  color?: string;
  backgroundColor?: string;
}

export function Avatar({
  name,
  size = 44,
  color = colors.onPrimaryContainer,
  backgroundColor = colors.primaryContainer,
}: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant={size >= LARGE_SIZE ? 'section' : 'captionStrong'}
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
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
