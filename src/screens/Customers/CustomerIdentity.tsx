import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import type { CustomerSummary } from '../../services/api';
import { colors } from '../../styles';
import { formatIsoDate } from '../../utils/dates';

const VISIBLE_PHONE_DIGITS = 4;
const NO_BREAK_SPACE = '\u00a0';

/** Returns what tells two customers of the same name apart. It wraps only between identifiers. */
export function formatIdentifiers(customer: CustomerSummary): string {
  const digits = customer.phone.replace(/\D/g, '').slice(-VISIBLE_PHONE_DIGITS);
  return [
    i18n.t('customers.chartNumber', { chartNo: customer.chart_no }),
    customer.birth_date && formatIsoDate(customer.birth_date, 'withYear'),
    digits && i18n.t('customers.phoneEnding', { digits }),
  ]
    .flatMap(text => (text ? text.replace(/ /g, NO_BREAK_SPACE) : []))
    .join(' · ');
}

/** The name and identifiers, for the inside of a row. */
export function CustomerIdentity({ customer }: { customer: CustomerSummary }) {
  return (
    <View style={styles.texts}>
      <Text variant="cardTitle" numberOfLines={3}>
        {customer.name}
      </Text>
      <Text variant="caption" color={colors.textSecondary}>
        {formatIdentifiers(customer)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
