import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useLayout,
} from '../../styles';

const CHART_TABS = [
  'info',
  'notes',
  'procedures',
  'appointments',
  'documents',
  'photos',
] as const;

/** Keeps part of the previous tab in view when the strip scrolls to the selected one. */
const SCROLL_MARGIN = 56;

export type ChartTab = (typeof CHART_TABS)[number];

interface ChartTabStripProps {
  selectedTab: ChartTab;
  onSelect(tab: ChartTab): void;
}

export function ChartTabStrip({ selectedTab, onSelect }: ChartTabStripProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Partial<Record<ChartTab, number>>>({});
  const offset = offsets[selectedTab] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View
        role="tablist"
        aria-label={t('chart.tabs.label')}
        style={styles.tabs}
      >
        {CHART_TABS.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t(`chart.tabs.${tab}`)}
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets(previous => ({ ...previous, [tab]: layout.x }))
            }
            style={styles.tab}
          >
            <Text
              variant={tab === selectedTab ? 'button' : 'bodyStrong'}
              color={colors.onPrimary}
            >
              {t(
                `chart.tabs.${isCompact && tab === 'procedures' ? 'proceduresShort' : tab}`,
              )}
            </Text>
            {tab === selectedTab && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 4,
    backgroundColor: colors.onPrimary,
  },
});
