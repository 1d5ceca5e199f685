import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing, useLayout } from '../styles';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  isOnBand?: boolean;
  /** Follows the title on its line. */
  accessory?: ReactNode;
  subtitle?: ReactNode;
  /** Actions, at the end of the row. They wrap below the title when space runs out. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  isOnBand = false,
  accessory,
  subtitle,
  children,
}: ScreenHeaderProps) {
  const { isShort } = useLayout();
  return (
    <View style={[styles.header, isShort && styles.short]}>
      <View style={styles.titles}>
        <View style={styles.row}>
          <Text
            variant={isShort ? 'section' : 'title'}
            role="heading"
            color={isOnBand ? colors.onPrimary : colors.text}
          >
            {title}
          </Text>
          {accessory}
        </View>
        {subtitle}
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  short: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  titles: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
