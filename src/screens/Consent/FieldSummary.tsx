import { StyleSheet, View } from 'react-native';

import { scaleTypography } from './scaleTypography';
import { Text } from '../../components/Text';
import { colors, radius, spacing } from '../../styles';

interface FieldSummaryProps {
  fields: { label: string; value: string }[];
  textScale?: number;
  /** Aligns the fields in two columns, for a list that needs several rows. */
  hasColumns?: boolean;
}

/** Labelled, read-only values on a tinted box. */
export function FieldSummary({
  fields,
  textScale = 1,
  hasColumns,
}: FieldSummaryProps) {
  return (
    <View style={[styles.box, hasColumns && styles.columns]}>
      {fields.map(({ label, value }) => (
        <View key={label} style={hasColumns ? styles.column : styles.field}>
          <Text
            variant="caption"
            color={colors.textSecondary}
            style={scaleTypography('caption', textScale)}
          >
            {label}
          </Text>
          <Text
            variant="cardTitle"
            style={scaleTypography('cardTitle', textScale)}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 36,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  field: { maxWidth: '100%' },
  columns: { columnGap: 0 },
  column: { width: '50%', paddingRight: spacing.sm },
});
