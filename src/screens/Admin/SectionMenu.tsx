import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SECTION_ICONS, type SectionName } from './sections';
import {
  usePendingRequestCount,
  useRemainingSetupStepCount,
} from './useAdminSummary';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  radius,
  spacing,
  useLayout,
  useScaledWidth,
} from '../../styles';

const SIDE_MENU_WIDTH = 244;

interface SectionMenuProps {
  names: SectionName[];
  selectedName: SectionName | undefined;
  onSelect(name: SectionName): void;
}

export function SectionMenu({
  names,
  selectedName,
  onSelect,
}: SectionMenuProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const sideWidth = useScaledWidth(SIDE_MENU_WIDTH);
  const counts: Partial<Record<SectionName, number>> = {
    setup: useRemainingSetupStepCount(),
    requests: usePendingRequestCount(),
  };

  function renderItem(name: SectionName) {
    const isSelected = name === selectedName;
    const label = t(`admin.${name}.title`);
    const count = counts[name] ?? 0;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={count > 0 ? `${label}, ${count}` : label}
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={[styles.item, isSelected && styles.selected]}
      >
        <Icon name={SECTION_ICONS[name]} size={22} color={colors.primary} />
        <Text
          variant={isSelected ? 'button' : 'bodyStrong'}
          color={isSelected ? colors.onPrimaryContainer : colors.text}
          style={styles.fill}
        >
          {label}
        </Text>
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          </View>
        )}
        {isCompact && <Icon name="chevron-right" />}
      </Touchable>
    );
  }

  return (
    <View style={isCompact ? styles.fill : { width: sideWidth }}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card role="tablist" style={styles.card}>
          {names.map(renderItem)}
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: 2, paddingBottom: spacing.lg },
  card: { padding: spacing.sm },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primaryContainer },
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
  },
});
