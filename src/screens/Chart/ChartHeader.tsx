import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AlertBadges } from './AlertBadges';
import type { ChartAction } from './ChartActionOverlay';
import { ChartActions } from './ChartActions';
import { getAge, joinFacts } from './chartText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsCondensed } from '../../components/useIsCondensed';
import { type Customer, useGetChartSummaryQuery } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { colors, spacing, useLayout, visitStatusTones } from '../../styles';
import { formatIsoDate } from '../../utils/dates';

/** The length that fits beside the actions on a phone, at the default font scale. */
const MAX_SHORT_NAME_LENGTH = 24;

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon="arrow-left"
      iconOnly
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

function VisitBadge({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const visit = useGetChartSummaryQuery({ id: customerId }).currentData?.visit;
  // A cached summary can outlast its day.
  return visit?.date === today ? (
    <Badge
      tone={visitStatusTones[visit.status]}
      label={joinFacts(
        t(`common.visitStatuses.${visit.status}`),
        visit.status !== 'discharged' && visit.room_name,
      )}
    />
  ) : null;
}

interface ChartHeaderProps {
  customer: Customer;
  onAction(action: ChartAction): void;
}

/** The customer's identity, today's visit and alerts, which stay in view on every tab. */
export function ChartHeader({ customer, onAction }: ChartHeaderProps) {
  const { t } = useTranslation();
  const { isCompact, isShort, isWide } = useLayout();
  const isCondensed = useIsCondensed();
  const hasSmallText = isCompact || isShort;
  const { fontScale } = useWindowDimensions();
  const isNameLong = customer.name.length * fontScale > MAX_SHORT_NAME_LENGTH;
  const today = useClinicToday();
  const areBadgesBesideName = (isWide || isShort) && !isNameLong;
  const { birth_date: birthDate, sex } = customer;
  const age = birthDate && String(getAge(birthDate, today));
  const sexAndAge =
    sex === 'unknown'
      ? age && t('chart.age', { age })
      : [t(`customers.sexes.${sex}`), age].filter(Boolean).join(', ');

  const identifiers = (
    <Text
      variant={hasSmallText ? 'caption' : 'body'}
      color={colors.textSecondary}
    >
      {joinFacts(
        t('customers.chartNumber', { chartNo: customer.chart_no }),
        !isCondensed && sexAndAge,
        birthDate && formatIsoDate(birthDate, 'withYear'),
        !isCondensed && customer.phone,
      )}
    </Text>
  );
  const name = (
    <Text
      variant={hasSmallText || isNameLong ? 'section' : 'title'}
      role="heading"
      numberOfLines={isShort ? 1 : 2}
      style={styles.name}
    >
      {customer.name}
    </Text>
  );
  const badges = (
    <>
      <VisitBadge customerId={customer.id} />
      <AlertBadges alerts={customer.alerts} />
    </>
  );

  return isCompact ? (
    <View style={styles.compactHeader}>
      <View style={styles.row}>
        <BackButton />
        <View style={styles.fill}>{!isNameLong && name}</View>
        <ChartActions onAction={onAction} />
      </View>
      <View style={styles.compactDetails}>
        {isNameLong && name}
        {identifiers}
        <View style={styles.badges}>{badges}</View>
      </View>
    </View>
  ) : (
    <View style={[styles.row, styles.header, isShort && styles.shortHeader]}>
      <BackButton />
      {!isShort && <Avatar name={customer.name} size={56} />}
      <View style={styles.details}>
        <View style={styles.badges}>
          {name}
          {areBadgesBesideName && badges}
        </View>
        {identifiers}
        {!areBadgesBesideName && <View style={styles.badges}>{badges}</View>}
      </View>
      <ChartActions onAction={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xl,
  },
  shortHeader: { paddingVertical: spacing.xs, paddingRight: spacing.sm },
  compactHeader: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingRight: spacing.md,
  },
  compactDetails: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingTop: spacing.xs,
  },
  fill: { flex: 1 },
  details: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
