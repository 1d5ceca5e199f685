import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../styles';

interface FullScreenOverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The dark surface of the camera, the viewer and the comparison. */
export function FullScreenOverlay({
  label,
  title,
  subtitle,
  actions,
  onClose,
  children,
}: FullScreenOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
    paddingLeft: insets.left + spacing.lg,
  };
  return (
    <Overlay onClose={onClose} style={styles.fill}>
      <StatusBar barStyle="light-content" />
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[styles.surface, padding]}
      >
        <View style={styles.header}>
          <Button
            variant="onBand"
            icon="close"
            iconOnly
            label={t('common.closeNamed', { title: label })}
            onPress={onClose}
          />
          <View style={styles.titles}>
            <Text
              variant="section"
              role="heading"
              color={colors.onPrimary}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                variant="caption"
                color={colors.onDarkSecondary}
                numberOfLines={2}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  surface: { flex: 1, gap: spacing.md, backgroundColor: colors.text },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
