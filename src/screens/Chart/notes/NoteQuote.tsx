import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { colors, radius, spacing } from '../../../styles';

/** A note's text, shown for reference in a sheet. */
export function NoteQuote({
  caption,
  body,
}: {
  caption: string;
  body: string;
}) {
  return (
    <View style={styles.quote}>
      <Text variant="captionStrong" color={colors.textSecondary}>
        {caption}
      </Text>
      <Text selectable>{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
});
