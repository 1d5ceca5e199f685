import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from './chartText';
import { useFormatInstant } from './useFormatInstant';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { type ChartSummary, useGetChartSummaryQuery } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { colors, radius, spacing } from '../../styles';

interface SummaryRowProps {
  icon: IconName;
  title: string;
  caption: string;
}

function SummaryRow({ icon, title, caption }: SummaryRowProps) {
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

function SummaryRows({ summary }: { summary: ChartSummary }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const today = useClinicToday();
  const {
    visit,
    next_appointment: appointment,
    last_procedure: procedure,
    last_consent: consent,
  } = summary;
  return (
    <>
      {visit?.date === today && visit.procedure_type ? (
        <SummaryRow
          icon="account-clock-outline"
          title={visit.procedure_type}
          caption={t('chart.summary.todaysVisit')}
        />
      ) : null}
      <SummaryRow
        icon="calendar-outline"
        title={
          appointment
            ? formatInstant(appointment.occurs_at, 'short')
            : t('chart.summary.noAppointment')
        }
        caption={t('chart.summary.nextAppointment')}
      />
      <SummaryRow
        icon="needle"
        title={procedure?.name ?? t('chart.summary.noProcedure')}
        caption={joinFacts(
          t('chart.summary.lastProcedure'),
          procedure && formatInstant(procedure.occurs_at),
        )}
      />
      <SummaryRow
        icon="file-sign"
        title={consent?.name ?? t('chart.summary.noConsent')}
        caption={
          consent
            ? t('chart.summary.signed', {
                time: formatInstant(consent.occurs_at),
              })
            : t('chart.summary.lastConsent')
        }
      />
    </>
  );
}

export function SummaryCard({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const query = useGetChartSummaryQuery({ id: customerId });
  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" role="heading">
        {t('chart.summary.title')}
      </Text>
      {query.currentData ? (
        <SummaryRows summary={query.currentData} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
});
