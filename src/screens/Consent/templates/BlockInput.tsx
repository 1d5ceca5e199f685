import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { replaceBlockText } from './replaceBlockText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Pill, PillRow } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import type { ConsentBlock } from '../../../services/api';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../../styles';
import { ConsentText, SHEET_TEXT_SCALE } from '../ConsentText';

export const BLOCK_KINDS = ['heading', 'paragraph', 'list_item'] as const;

/** The server replaces these exact strings, so they are not translated. */
const PLACEHOLDERS = [
  { name: 'customer', text: '[Customer name]' },
  { name: 'procedure', text: '[Procedure]' },
] as const;

interface BlockInputProps {
  block: ConsentBlock;
  blockNumber: number;
  error: string | undefined;
  /** Only the active block shows its toolbar. */
  isActive: boolean;
  onActivate(): void;
  onChange(block: ConsentBlock): void;
  onMoveUp?(): void;
  onMoveDown?(): void;
  onRemove(): void;
}

export function BlockInput({
  block,
  blockNumber,
  error,
  isActive,
  onActivate,
  onChange,
  onMoveUp,
  onMoveDown,
  onRemove,
}: BlockInputProps) {
  const { t } = useTranslation();
  const selection = useRef<{ start: number; end: number }>(undefined);
  const isHeading = block.kind === 'heading';
  const isBold = block.bold || isHeading;

  function insertPlaceholder(placeholder: string) {
    const { text } = block;
    const { start = text.length, end = text.length } = selection.current ?? {};
    const cursor = start + placeholder.length;
    selection.current = { start: cursor, end: cursor };
    onChange(
      replaceBlockText(
        block,
        text.slice(0, start) + placeholder + text.slice(end),
        start,
      ),
    );
  }

  return (
    <View style={isActive && styles.active}>
      <TextField
        label={t(
          block.bold && !isHeading
            ? 'consent.editor.boldBlock'
            : 'consent.editor.block',
          {
            blockNumber,
            kind: t(`consent.editor.kinds.${block.kind}`),
          },
        )}
        value={block.text}
        placeholder={
          blockNumber === 1 ? t('consent.editor.textHint') : undefined
        }
        error={error}
        multiline={!isHeading}
        autoFocus={isActive && block.text === '' && blockNumber > 1}
        onFocus={onActivate}
        onChangeText={text => {
          onChange(replaceBlockText(block, text, selection.current?.start));
          selection.current = undefined;
        }}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      {block.spans && (
        <View style={styles.formatted}>
          <Text variant="caption" color={colors.textSecondary}>
            {t('consent.editor.formatted')}
          </Text>
          <ConsentText blocks={[block]} textScale={SHEET_TEXT_SCALE} />
        </View>
      )}
      {isActive && (
        <>
          <PillRow role="radiogroup" aria-label={t('consent.editor.kind')}>
            {BLOCK_KINDS.map(kind => (
              <Pill
                key={kind}
                label={t(`consent.editor.kinds.${kind}`)}
                selected={block.kind === kind}
                onPress={() => onChange({ ...block, kind })}
              />
            ))}
          </PillRow>
          <PillRow>
            {PLACEHOLDERS.map(({ name, text }) => (
              <Pill
                key={name}
                label={t(`consent.editor.insert.${name}`)}
                onPress={() => insertPlaceholder(text)}
              />
            ))}
          </PillRow>
          <View style={styles.toolbar}>
            <Touchable
              role="switch"
              aria-label={t('consent.editor.bold')}
              aria-checked={isBold}
              disabled={isHeading}
              onPress={() => onChange({ ...block, bold: !block.bold })}
              style={[styles.boldToggle, isBold && styles.boldToggleChecked]}
            >
              <Icon
                name="format-bold"
                size={24}
                color={isBold ? colors.onPrimary : colors.onPrimaryContainer}
              />
            </Touchable>
            <Button
              variant="text"
              icon="arrow-up"
              iconOnly
              label={t('consent.editor.moveUp')}
              disabled={!onMoveUp}
              onPress={() => onMoveUp?.()}
            />
            <Button
              variant="text"
              icon="arrow-down"
              iconOnly
              label={t('consent.editor.moveDown')}
              disabled={!onMoveDown}
              onPress={() => onMoveDown?.()}
            />
            <Button
              variant="dangerText"
              icon="trash-can-outline"
              iconOnly
              label={t('consent.editor.removeBlock')}
              onPress={onRemove}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  active: {
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  formatted: { marginTop: spacing.xs },
  toolbar: { flexDirection: 'row', gap: spacing.xs },
  boldToggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 'auto',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  boldToggleChecked: { backgroundColor: colors.primary },
});
