import { ScrollView, StyleSheet, View } from 'react-native';

import {
  colors,
  spacing,
  type Tone,
  useLayout,
  useScaledWidth,
} from '../styles';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const TEXT_WIDTH = 360;

interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: {
    label: string;
    icon?: IconName;
    onPress(): void;
    disabled?: boolean;
  };
}

/** An empty, failed or not permitted state, with what to do next. It scrolls if its parent is too short. */
export function StateView({
  icon,
  title,
  message,
  tone,
  action,
}: StateViewProps) {
  const { isShort } = useLayout();
  const maxWidth = useScaledWidth(isShort ? 2 * TEXT_WIDTH : TEXT_WIDTH);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.container, isShort && styles.short]}
    >
      {!isShort && <IconCircle icon={icon} tone={tone} size={88} />}
      <View style={[styles.texts, { maxWidth }]}>
        <Text variant="section" role="heading" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color={colors.textSecondary} style={styles.centered}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  short: { gap: spacing.md, paddingVertical: spacing.md },
  texts: { width: '100%', gap: spacing.xs },
  centered: { textAlign: 'center' },
});
