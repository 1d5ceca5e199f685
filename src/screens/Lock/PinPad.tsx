import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  fontFamilies,
  MIN_TOUCH_SIZE,
  radius,
  shadows,
  spacing,
  useLayout,
} from '../../styles';

const PIN_LENGTH = 6;
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['spinner', '0', 'delete'],
];
/** Four rows do not fit on a phone that is held sideways. */
const SHORT_WINDOW_KEY_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'spinner'],
];
const FULL_SIZE_MIN_WINDOW_SIDE = 700;

interface PinPadProps {
  /** Called at the last digit. The pad ignores input until it settles, then clears. */
  onComplete(pin: string): Promise<void> | void;
}

export function PinPad({ onComplete }: PinPadProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { isShort } = useLayout();
  const [digits, setDigits] = useState('');
  const isBusy = digits.length === PIN_LENGTH;
  const tallKeyHeight =
    Math.min(width, height) < FULL_SIZE_MIN_WINDOW_SIDE ? 58 : 76;
  const keySize = { height: isShort ? MIN_TOUCH_SIZE : tallKeyHeight };

  async function appendDigit(digit: string) {
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      await onComplete(pin);
      setDigits('');
    }
  }

  function renderKey(key: string) {
    switch (key) {
      case 'spinner':
        return (
          <View key={key} style={styles.key}>
            {isBusy && (
              <ActivityIndicator
                color={colors.primary}
                aria-label={t('common.loading')}
              />
            )}
          </View>
        );
      case 'delete':
        return (
          <Touchable
            key={key}
            aria-label={t('lock.pad.deleteDigit')}
            disabled={isBusy}
            onPress={() => setDigits(digits.slice(0, -1))}
            style={styles.key}
          >
            <Icon name="backspace-outline" size={26} color={colors.text} />
          </Touchable>
        );
      default:
        return (
          <Touchable
            key={key}
            disabled={isBusy}
            onPress={() => appendDigit(key)}
            style={[styles.key, styles.digitKey, keySize]}
          >
            <Text
              variant="title"
              maxFontSizeMultiplier={1.5}
              style={styles.digit}
            >
              {key}
            </Text>
          </Touchable>
        );
    }
  }

  return (
    <View style={[styles.pad, isShort && styles.shortPad]}>
      <View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('lock.pad.progress', {
          count: digits.length,
          total: PIN_LENGTH,
        })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < digits.length && styles.filledDot]}
          />
        ))}
      </View>
      {(isShort ? SHORT_WINDOW_KEY_ROWS : KEY_ROWS).map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 300, alignSelf: 'center', gap: spacing.md },
  shortPad: { maxWidth: 400, gap: spacing.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 14,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexDirection: 'row', gap: spacing.md },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  digitKey: {
    ...shadows.card,
    borderRadius: spacing.lg,
    backgroundColor: colors.surface,
  },
  digit: { fontFamily: fontFamilies.semiBold },
});
