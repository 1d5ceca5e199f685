import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaleTypography } from './scaleTypography';
import { Text } from '../../components/Text';
import type { ConsentBlock } from '../../services/api';
import { fontFamilies, spacing } from '../../styles';

/** The text scale for sheets, where staff read a form. */
export const SHEET_TEXT_SCALE = 0.85;

interface ConsentTextProps {
  blocks: ConsentBlock[];
  textScale: number;
}

export const ConsentText = memo(function ConsentTextView({
  blocks,
  textScale,
}: ConsentTextProps) {
  const size = scaleTypography('consent', textScale);
  return (
    <View>
      {blocks.map(({ kind, text, bold }, index) => (
        <View key={index} style={blockStyles[kind]}>
          {kind === 'list_item' && (
            <Text aria-hidden style={[size, styles.bold]}>
              •
            </Text>
          )}
          <Text
            variant="consent"
            role={kind === 'heading' ? 'heading' : undefined}
            style={[
              styles.text,
              size,
              (bold || kind === 'heading') && styles.bold,
            ]}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
});

const blockStyles = {
  heading: { marginTop: spacing.lg },
  paragraph: { marginVertical: spacing.sm },
  list_item: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
} as const;

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontFamily: fontFamilies.bold },
});
