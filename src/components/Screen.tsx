import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';
import { useIsOffline } from '../store/hooks';
import { colors, useLayout } from '../styles';

const BAND_HEIGHT = 124;
const SHORT_BAND_HEIGHT = 88;

interface ScreenProps {
  /** Draws the teal band behind the header and the top of the first card. */
  hasBand?: boolean;
  children: ReactNode;
}

/** The page of a tab or of the chart: safe areas, page padding, the status bar and the offline banner. */
export function Screen({ hasBand = false, children }: ScreenProps) {
  const { isWide, isShort, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const topInset = isOffline ? 0 : insets.top;
  const bandHeight = isShort ? SHORT_BAND_HEIGHT : BAND_HEIGHT;
  // In a wide window, the status bar's clock lies over the white rail.
  const isStatusBarOnBand = hasBand && !isOffline && !isWide;
  // The rail takes the left inset, and the bottom tabs take the bottom one.
  const padding = {
    paddingTop: topInset,
    paddingRight: insets.right + pagePadding,
    paddingBottom: isWide ? insets.bottom : 0,
    paddingLeft: (isWide ? 0 : insets.left) + pagePadding,
  };
  return (
    <View style={styles.screen}>
      {isOffline && isFocused && <OfflineBanner />}
      <View style={[styles.screen, padding]}>
        {isFocused && (
          <StatusBar
            barStyle={isStatusBarOnBand ? 'light-content' : 'dark-content'}
          />
        )}
        {hasBand && (
          <View style={[styles.band, { height: topInset + bandHeight }]} />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.primary,
  },
});
