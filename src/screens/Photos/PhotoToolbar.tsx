import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoSource } from './AddPhotosFlow';
import { Button } from '../../components/Button';
import { useHasLargeText } from '../../components/useHasLargeText';
import { spacing, useLayout } from '../../styles';

interface PhotoToolbarProps {
  filters: ReactNode;
  /** Omitted while there are fewer than two photos. */
  onCompare?(): void;
  onAdd(source: PhotoSource): void;
}

export function PhotoToolbar({ filters, onCompare, onAdd }: PhotoToolbarProps) {
  const { t } = useTranslation();
  const { isCompact, isShort, isWide } = useLayout();
  const hasLargeText = useHasLargeText();
  const isOneRow = isWide || isShort;
  const isLibraryIconOnly = isShort || hasLargeText;
  const isCompareIconOnly = isLibraryIconOnly || isCompact;
  const labelledStyle = !isOneRow && styles.fill;
  return (
    <View style={[styles.toolbar, isOneRow && styles.row]}>
      <View style={isOneRow && styles.fill}>{filters}</View>
      <View style={styles.actions}>
        {onCompare && (
          <Button
            variant="outlined"
            icon="compare"
            iconOnly={isCompareIconOnly}
            label={t('photos.compare.action')}
            onPress={onCompare}
            style={!isCompareIconOnly && labelledStyle}
          />
        )}
        <Button
          variant="outlined"
          icon="image-multiple-outline"
          iconOnly={isLibraryIconOnly}
          label={t('photos.library')}
          onPress={() => onAdd('library')}
          style={!isLibraryIconOnly && labelledStyle}
        />
        <Button
          icon="camera-outline"
          label={t('photos.camera')}
          onPress={() => onAdd('camera')}
          style={labelledStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
