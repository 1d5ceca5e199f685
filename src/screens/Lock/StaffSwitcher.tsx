import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargePanel } from '../../components/useHasLargePanel';
import type { Profile } from '../../services/api';
import {
  colors,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useLayout,
} from '../../styles';

const MAX_LIST_HEIGHT = 320;
const SHORT_MAX_LIST_HEIGHT = 170;
/** Larger text would push the PIN pad out of a phone's window. */
const MAX_FONT_SCALE = 1.4;

interface StaffSwitcherProps {
  profiles: Profile[];
  selectedStaffId: string;
  onSelect(staffId: string): void;
  onAdd(): void;
}

/** Everyone who is signed in: a column beside the PIN pad, or a row above it in a narrow window. */
export function StaffSwitcher({
  profiles,
  selectedStaffId,
  onSelect,
  onAdd,
}: StaffSwitcherProps) {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const hasLargePanel = useHasLargePanel();
  const isRow = !isWide && !isShort;
  const maxColumnHeight = isShort ? SHORT_MAX_LIST_HEIGHT : MAX_LIST_HEIGHT;
  const title = t(
    hasLargePanel ? 'lock.staff.title' : 'lock.staff.titleOnPhone',
  );

  function renderProfile({
    staff_id: staffId,
    display_name: name,
    role,
  }: Profile) {
    const isSelected = staffId === selectedStaffId;
    return (
      <Touchable
        key={staffId}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(staffId)}
        style={[
          styles.option,
          isRow && styles.rowOption,
          isSelected && styles.selected,
        ]}
      >
        <Avatar name={name} />
        <View style={styles.labels}>
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="cardTitle"
            color={colors.onPrimary}
            numberOfLines={2}
          >
            {name}
          </Text>
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="caption"
            color={isSelected ? colors.onPrimary : colors.onDarkSecondary}
          >
            {role ? t(`common.roles.${role}`) : t('lock.staff.withoutRole')}
          </Text>
        </View>
        {isSelected && <Icon name="check" color={colors.onPrimary} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.list}>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={colors.onDarkSecondary}
      >
        {title}
      </Text>
      <ScrollView
        role="radiogroup"
        aria-label={title}
        horizontal={isRow}
        nestedScrollEnabled
        style={isRow ? styles.row : { maxHeight: maxColumnHeight }}
        contentContainerStyle={[styles.list, isRow && styles.rowContent]}
      >
        {profiles.map(renderProfile)}
      </ScrollView>
      <Touchable onPress={onAdd} style={styles.add}>
        <Icon name="plus" color={colors.onDarkAccent} />
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color={colors.onDarkAccent}
          style={styles.labels}
        >
          {t('lock.staff.add')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { marginHorizontal: -spacing.xxl },
  rowContent: { paddingHorizontal: spacing.xxl },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.panelControl,
    backgroundColor: colors.panelControl,
  },
  rowOption: { maxWidth: 280 },
  selected: { borderColor: colors.onPrimary, backgroundColor: colors.primary },
  labels: { flexGrow: 1, flexShrink: 1 },
  add: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.md,
  },
});
