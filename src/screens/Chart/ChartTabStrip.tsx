import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../components/useHasLargeText';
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
  const hasShortLabels = useHasLargeText() || isCompact;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Partial<Record<ChartTab, number>>>({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollX, setScrollX] = useState(0);
  const hasTabsBeyondEdge = scrollX + viewportWidth < contentWidth - spacing.xl;
  const offset = offsets[selectedTab] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [offset]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={event => setScrollX(event.nativeEvent.contentOffset.x)}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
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
                  `chart.tabs.${hasShortLabels && tab === 'procedures' ? 'proceduresShort' : tab}`,
                )}
              </Text>
              {tab === selectedTab && <View style={styles.indicator} />}
            </Touchable>
          ))}
        </View>
      </ScrollView>
      {hasTabsBeyondEdge && (
        <Touchable
          aria-label={t('chart.tabs.more')}
          hitSlop={spacing.md}
          onPress={() => scrollRef.current?.scrollToEnd()}
          style={styles.more}
        >
          <Icon name="chevron-right" color={colors.onPrimary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    overflow: 'hidden',
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: 6,
    backgroundColor: colors.primaryDark,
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
