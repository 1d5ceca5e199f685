import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartAction } from './ChartActionOverlay';
import { Button } from '../../components/Button';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useIsOffline } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';

export function ChartActions({
  onAction,
}: {
  onAction(action: ChartAction): void;
}) {
  const { t } = useTranslation();
  const { isCompact, isWide } = useLayout();
  const hasLargeText = useHasLargeText();
  const isOffline = useIsOffline();
  const isBookIconOnly = isCompact || hasLargeText;
  const areOthersIconOnly = !isWide || hasLargeText;
  return (
    <View style={[styles.actions, isCompact && styles.compactActions]}>
      <Button
        variant="outlined"
        icon="signature-freehand"
        iconOnly={areOthersIconOnly}
        label={t('chart.actions.consent')}
        disabled={isOffline}
        onPress={() => onAction({ type: 'consent' })}
      />
      <Button
        variant="outlined"
        icon="camera-outline"
        iconOnly={areOthersIconOnly}
        label={t('chart.actions.photo')}
        onPress={() => onAction({ type: 'addPhotos' })}
      />
      <Button
        icon={isBookIconOnly ? 'calendar-plus' : 'plus'}
        iconOnly={isBookIconOnly}
        label={t('chart.actions.book')}
        disabled={isOffline}
        onPress={() => onAction({ type: 'book' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  compactActions: { gap: spacing.xs },
});
