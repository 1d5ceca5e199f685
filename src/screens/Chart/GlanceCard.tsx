import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from './chartText';
import { useFormatInstant } from './useFormatInstant';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { type ChartSummary, useGetChartSummaryQuery } from '../../services/api';
import { colors, radius, spacing } from '../../styles';

interface GlanceRowProps {
  icon: IconName;
  title: string;
  caption: string;
}

function GlanceRow({ icon, title, caption }: GlanceRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color={colors.onPrimaryContainer} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

function GlanceRows({ summary }: { summary: ChartSummary }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const {
    next_appointment: appointment,
    last_procedure: procedure,
    last_consent: consent,
  } = summary;
  return (
    <>
      <GlanceRow
        icon="calendar-outline"
        title={
          appointment
            ? formatInstant(appointment.occurs_at, 'short')
            : t('chart.glance.noAppointment')
        }
        caption={t('chart.glance.nextAppointment')}
      />
      <GlanceRow
        icon="needle"
        title={procedure?.name ?? t('chart.glance.noProcedure')}
        caption={joinFacts(
          t('chart.glance.lastProcedure'),
          procedure && formatInstant(procedure.occurs_at),
        )}
      />
      <GlanceRow
        icon="file-sign"
        title={consent?.name ?? t('chart.glance.noConsent')}
        caption={
          consent
            ? t('chart.glance.signed', {
                time: formatInstant(consent.occurs_at),
              })
            : t('chart.glance.lastConsent')
        }
      />
    </>
  );
}

export function GlanceCard({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const query = useGetChartSummaryQuery({ id: customerId });
  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" role="heading">
        {t('chart.glance.title')}
      </Text>
      {query.currentData ? (
        <GlanceRows summary={query.currentData} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
});
