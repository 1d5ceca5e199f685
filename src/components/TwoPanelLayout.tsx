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

import { colors, spacing, useLayout } from '../styles';
import { Logo } from './Logo';
import { Text } from './Text';

const WIDE_PANEL_PADDING = 44;

interface TwoPanelLayoutProps {
  /** Shown below the logo in the dark panel. */
  panel: ReactNode;
  children: ReactNode;
}

/** The page before the app opens: a dark panel beside the content, or above it in a narrow window. */
export function TwoPanelLayout({ panel, children }: TwoPanelLayoutProps) {
  const { t } = useTranslation();
  const { isWide, isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const padding = isCompact ? spacing.xxl : WIDE_PANEL_PADDING;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.panels, isWide && styles.sideBySide]}
      >
        <View
          style={[
            styles.panel,
            isWide && styles.sidePanel,
            {
              padding,
              paddingTop: insets.top + padding,
              paddingLeft: insets.left + padding,
            },
          ]}
        >
          <View style={styles.brand}>
            <Logo />
            <Text variant="section" color={colors.onPrimary}>
              {t('common.appName')}
            </Text>
          </View>
          {panel}
        </View>
        <View
          style={[styles.main, { paddingBottom: insets.bottom + spacing.xxl }]}
        >
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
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
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  content: { width: '100%', maxWidth: 400, gap: spacing.lg },
});
