import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { colors, radius, shadows, spacing } from '../../../styles';

const WIDTH = 240;
/** Keeps the preview above the finger. */
const VERTICAL_OFFSET = 84;
/** Larger text would make the preview taller than VERTICAL_OFFSET. */
const MAX_FONT_SCALE = 1.2;

interface DragPreviewProps {
  name: string;
  targetLabel: string | undefined;
  position: Animated.ValueXY;
}

export function DragPreview({ name, targetLabel, position }: DragPreviewProps) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const margin = WIDTH / 2 + spacing.sm;
  const visibleRange = [margin, windowWidth - margin];
  const translateX = position.x.interpolate({
    inputRange: visibleRange,
    outputRange: visibleRange,
    extrapolate: 'clamp',
  });
  return (
    <Portal>
      <View style={styles.layer}>
        <Animated.View
          style={[
            styles.preview,
            {
              transform: [
                { translateX },
                { translateY: position.y },
                { rotate: '-2deg' },
              ],
            },
          ]}
        >
          <Avatar name={name} size={36} />
          <View style={styles.labels}>
            <Text
              variant="cardTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {name}
            </Text>
            <Text
              variant="captionStrong"
              color={colors.onPrimaryContainer}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {targetLabel
                ? t('today.drag.target', { target: targetLabel })
                : t('today.drag.hint')}
            </Text>
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  preview: {
    ...shadows.raised,
    position: 'absolute',
    top: -VERTICAL_OFFSET,
    left: -WIDTH / 2,
    width: WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  labels: { flex: 1 },
});
