import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '../styles';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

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

/** An empty, failed or not permitted state, with what to do next. */
export function StateView({
  icon,
  title,
  message,
  tone,
  action,
}: StateViewProps) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={88} />
      <View style={styles.texts}>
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
    </View>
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
  texts: { maxWidth: 360, gap: spacing.xs },
  centered: { textAlign: 'center' },
});
