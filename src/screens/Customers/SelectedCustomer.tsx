import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerIdentity } from './CustomerIdentity';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { useHasLargeText } from '../../components/useHasLargeText';
import type { CustomerSummary } from '../../services/api';
import { colors, radius, spacing } from '../../styles';

interface SelectedCustomerProps {
  customer: CustomerSummary;
  onChange?(): void;
}

export function SelectedCustomer({
  customer,
  onChange,
}: SelectedCustomerProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && <Avatar name={customer.name} />}
      <CustomerIdentity customer={customer} />
      {onChange && (
        <Button
          variant="text"
          icon={hasLargeText ? 'account-switch-outline' : undefined}
          iconOnly={hasLargeText}
          label={t('customers.change')}
          accessibilityLabel={t('customers.changeCustomer')}
          onPress={onChange}
          style={styles.change}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  change: { paddingHorizontal: spacing.sm },
});
