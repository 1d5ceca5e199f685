import { memo } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  View,
} from 'react-native';

import { scaleTypography } from './scaleTypography';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import type { ConsentBlock, ConsentSpan } from '../../services/api';
import { colors, fontFamilies, radius, spacing } from '../../styles';

/** The text scale for sheets, where staff read a form. */
export const SHEET_TEXT_SCALE = 0.85;

/** Cairo's own bullet is a small square, so the marker is drawn. */
const BULLET_SIZE_RATIO = 0.4;

function getTextDecoration({ underline, strikethrough }: ConsentSpan) {
  if (strikethrough) {
    return underline ? 'underline line-through' : 'line-through';
  }
  return underline ? 'underline' : 'none';
}

function renderSpan(span: ConsentSpan, index: number) {
  return (
    <NativeText
      key={index}
      style={[
        span.bold && styles.bold,
        span.strikethrough && styles.struck,
        { textDecorationLine: getTextDecoration(span) },
      ]}
    >
      {span.text}
    </NativeText>
  );
}

/** Screen readers ignore a strikethrough, so the label states it. */
function describeSpans(spans: ConsentSpan[]): string {
  return spans
    .map(({ text, strikethrough }) =>
      strikethrough ? i18n.t('consent.struckText', { text }) : text,
    )
    .join('');
}

function isListEnd(blocks: ConsentBlock[], index: number): boolean {
  return (
    blocks[index]?.kind === 'list_item' &&
    blocks[index + 1]?.kind !== 'list_item'
  );
}

interface ConsentTextProps {
  blocks: ConsentBlock[];
  textScale: number;
}

export const ConsentText = memo(function ConsentTextView({
  blocks,
  textScale,
}: ConsentTextProps) {
  const size = scaleTypography('consent', textScale);
  const { fontScale } = useWindowDimensions();
  const markerSize = {
    width: size.fontSize * fontScale * BULLET_SIZE_RATIO,
    height: size.lineHeight * fontScale,
  };
  return (
    <View>
      {blocks.map(({ kind, text, bold, spans }, index) => (
        <View
          key={index}
          style={[
            blockStyles[kind],
            isListEnd(blocks, index) && styles.listEnd,
          ]}
        >
          {kind === 'list_item' && (
            <View style={[styles.marker, markerSize]}>
              <View style={styles.bullet} />
            </View>
          )}
          <Text
            variant="consent"
            role={kind === 'heading' ? 'heading' : undefined}
            aria-label={spans && describeSpans(spans)}
            style={[
              styles.text,
              size,
              (bold || kind === 'heading') && styles.bold,
            ]}
          >
            {spans?.map(renderSpan) ?? text}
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
  listEnd: { marginBottom: spacing.sm },
  marker: { justifyContent: 'center' },
  bullet: {
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  struck: { color: colors.textSecondary },
  bold: { fontFamily: fontFamilies.bold },
});
