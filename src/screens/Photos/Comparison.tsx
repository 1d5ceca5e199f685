import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SideBySideImages, SliderImages } from './ComparisonImages';
import { FullScreenOverlay } from './FullScreenOverlay';
import {
  formatBodyArea,
  formatInterval,
  isSameBodyArea,
  type PhotoPair,
} from './photoItems';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radius, spacing, useLayout } from '../../styles';

type ComparisonMode = 'sideBySide' | 'slider';

function describePair([earlier, later]: PhotoPair): string {
  const bodyAreas = isSameBodyArea(earlier.body_area, later.body_area)
    ? [later.body_area]
    : [earlier.body_area, later.body_area];
  return `${bodyAreas.map(formatBodyArea).join(' / ')} · ${formatInterval(earlier.taken_on, later.taken_on)}`;
}

function ComparisonContent({ pair }: { pair: PhotoPair }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [mode, setMode] = useState<ComparisonMode>('sideBySide');
  return (
    <>
      {mode === 'slider' ? (
        <SliderImages pair={pair} />
      ) : (
        <SideBySideImages pair={pair} isStacked={isCompact} />
      )}
      <SegmentedControl<ComparisonMode>
        options={[
          { value: 'sideBySide', label: t('photos.compare.sideBySide') },
          { value: 'slider', label: t('photos.compare.slider') },
        ]}
        value={mode}
        onChange={setMode}
      />
    </>
  );
}

export function ComparisonPanel({
  pair,
  onExpand,
}: {
  pair: PhotoPair;
  onExpand(): void;
}) {
  const { t } = useTranslation();
  return (
    <View
      role="region"
      aria-label={t('photos.compare.title')}
      style={styles.panel}
    >
      <View style={styles.header}>
        <Text
          variant="cardTitle"
          role="heading"
          color={colors.onPrimary}
          numberOfLines={2}
          style={styles.title}
        >
          {describePair(pair)}
        </Text>
        <Touchable
          aria-label={t('photos.compare.expand')}
          hitSlop={spacing.md}
          onPress={onExpand}
        >
          <Icon name="arrow-expand" size={24} color={colors.onPrimary} />
        </Touchable>
      </View>
      <ComparisonContent pair={pair} />
    </View>
  );
}

export function ComparisonOverlay({
  pair,
  onClose,
}: {
  pair: PhotoPair;
  onClose(): void;
}) {
  const { t } = useTranslation();
  return (
    <FullScreenOverlay
      label={t('photos.compare.title')}
      title={describePair(pair)}
      onClose={onClose}
    >
      <ComparisonContent pair={pair} />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  title: { flex: 1 },
});
