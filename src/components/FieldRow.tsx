import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../styles';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side, in equal widths. They stack when the text is enlarged. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
