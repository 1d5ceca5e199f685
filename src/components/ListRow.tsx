import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type TextVariant } from '../styles';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A title that is a sentence reads better as bodyStrong. */
  titleVariant?: TextVariant;
  detail?: string;
  leading?: ReactNode;
  /** Follow the title on its line. */
  badges?: ReactNode;
  /** For a row on a white surface, such as a sheet. */
  isOutlined?: boolean;
  onPress?(): void;
  /** Buttons at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  /** Shown below the row, inside its card. */
  children?: ReactNode;
}

/** One card of a settings list. */
export function ListRow({
  title,
  titleVariant = 'cardTitle',
  detail,
  leading,
  badges,
  isOutlined,
  onPress,
  trailing,
  children,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant={titleVariant} style={styles.title}>
            {title}
          </Text>
          {badges}
        </View>
        {detail !== undefined && (
          <Text variant="caption" color={colors.textSecondary}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <Card style={[styles.card, isOutlined && styles.outlined]}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.main}>
            {content}
            {!trailing && <Icon name="chevron-right" />}
          </Touchable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: 0 },
  outlined: { borderWidth: 1, borderColor: colors.divider, boxShadow: 'none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
