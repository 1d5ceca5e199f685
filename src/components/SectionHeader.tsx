import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../styles';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  description: string;
  action?: ComponentProps<typeof Button>;
}

/** The title row of a settings pane. The action wraps below the text when space runs out. */
export function SectionHeader({
  title,
  description,
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text color={colors.textSecondary}>{description}</Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
