import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomerIdentity, formatIdentifiers } from './CustomerIdentity';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { CustomerSummary } from '../../services/api';
import { colors, radius, spacing } from '../../styles';

const AVATAR_SIZE = 44;

interface CustomerRowProps {
  customer: CustomerSummary;
  onPress(customer: CustomerSummary): void;
}

export const CustomerRow = memo(({ customer, onPress }: CustomerRowProps) => {
  return (
    <View>
      <Touchable
        aria-label={`${customer.name}, ${formatIdentifiers(customer)}`}
        onPress={() => onPress(customer)}
        style={styles.row}
      >
        <CustomerIdentity customer={customer} />
        <Icon name="chevron-right" />
      </Touchable>
      {/* Outside the button, whose label must contain all of its visible text (WCAG 2.5.3). */}
      <View style={styles.avatar}>
        <Avatar name={customer.name} size={AVATAR_SIZE} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: AVATAR_SIZE + 2 * spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  avatar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
