import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, useLayout, useScaledWidth } from '../styles';
import { Logo } from './Logo';
import { Text } from './Text';

const WIDE_PANEL_PADDING = 44;
const CONTENT_WIDTH = 400;

interface TwoPanelLayoutProps {
  /** Shown below the logo in the dark panel. */
  panel: ReactNode;
  children: ReactNode;
}

/** The page before the app opens: a dark panel beside the content, or above it in a narrow, tall window. */
export function TwoPanelLayout({ panel, children }: TwoPanelLayoutProps) {
  const { t } = useTranslation();
  const { isWide, isCompact, isShort, isLandscapePhone } = useLayout();
  const isSideBySide = isWide || isLandscapePhone;
  const maxWidth = useScaledWidth(CONTENT_WIDTH);
  const insets = useSafeAreaInsets();
  const padding = isCompact || isShort ? spacing.xxl : WIDE_PANEL_PADDING;
  const panelPadding = {
    paddingTop: padding,
    paddingRight: (isSideBySide ? 0 : insets.right) + padding,
    paddingBottom: (isSideBySide ? insets.bottom : 0) + padding,
    paddingLeft: insets.left + padding,
  };
  const verticalPadding = isShort ? spacing.md : spacing.xxl;
  const mainPadding = {
    paddingTop: verticalPadding,
    paddingRight: insets.right + spacing.xxl,
    paddingBottom: insets.bottom + verticalPadding,
    paddingLeft: (isSideBySide ? 0 : insets.left) + spacing.xxl,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        bounces={false}
        contentContainerStyle={[
          styles.panels,
          isSideBySide && styles.sideBySide,
        ]}
      >
        <View
          style={[styles.panel, isSideBySide && styles.sidePanel, panelPadding]}
        >
          <View style={styles.brand}>
            <Logo />
            <Text variant="section" color={colors.onPrimary}>
              {t('common.appName')}
            </Text>
          </View>
          {panel}
        </View>
        <View style={[styles.main, mainPadding]}>
          <View style={[styles.content, { maxWidth }]}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.primaryDark },
  panels: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  panel: {
    justifyContent: 'space-between',
    gap: spacing.xl,
    backgroundColor: colors.primaryDark,
  },
  sidePanel: { width: '41%' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { width: '100%', gap: spacing.lg },
});
