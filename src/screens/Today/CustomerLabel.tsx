import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Visit } from '../../services/api';
import { colors, spacing, type TextVariant } from '../../styles';
import { formatIsoDate } from '../../utils/dates';

export interface VisitProps {
  visit: Visit;
  /** Another customer on the board has the same name, so the birth date is shown. */
  hasNamesake: boolean;
}

/** The name, with the alert mark and, where it is needed, the birth date. */
export function CustomerLabel({
  visit,
  hasNamesake,
  variant,
}: VisitProps & { variant: TextVariant }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <Text variant={variant} numberOfLines={2} style={styles.name}>
          {visit.customer_name}
        </Text>
        {visit.alerts.length > 0 && visit.status !== 'discharged' && (
          <View
            role="img"
            aria-label={t('today.card.alerts', {
              alerts: visit.alerts.join(', '),
            })}
          >
            <Icon name="alert-circle" size={19} color={colors.error} />
          </View>
        )}
      </View>
      {hasNamesake && (
        <Text variant="captionStrong">
          {visit.birth_date
            ? t('today.card.born', {
                date: formatIsoDate(visit.birth_date, 'withYear'),
              })
            : t('today.card.noBirthDate')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
