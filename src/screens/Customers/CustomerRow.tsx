import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CustomerIdentity, formatIdentifiers } from './CustomerIdentity';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { CustomerSummary } from '../../services/api';
import { colors, radius, spacing } from '../../styles';

interface CustomerRowProps {
  customer: CustomerSummary;
  onPress(customer: CustomerSummary): void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  onPress,
}: CustomerRowProps) {
  return (
    <Touchable
      aria-label={`${customer.name}, ${formatIdentifiers(customer)}`}
      onPress={() => onPress(customer)}
      style={styles.row}
    >
      <CustomerIdentity customer={customer} />
      <Icon name="chevron-right" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
