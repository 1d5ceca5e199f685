import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import type {
  Customer,
  Material,
  ProcedureRecord,
} from '../../../services/api';
import {
  useClinicTimezone,
  useIsOffline,
  usePermission,
} from '../../../store/hooks';
import { colors, radius, spacing, useLayout } from '../../../styles';
import { toClinicDate } from '../../../utils/clinicTime';
import { formatIsoDate, type IsoDate } from '../../../utils/dates';
import { ProcedureAttachments } from '../../Photos';
import { joinFacts } from '../chartText';
import { useFormatInstant } from '../useFormatInstant';

function MaterialLine({
  material,
  usedOn,
}: {
  material: Material;
  usedOn: IsoDate;
}) {
  const { t } = useTranslation();
  const { lot, expires_on: expiryDate } = material;
  const batch = joinFacts(
    lot && t('chart.materials.lotNamed', { lot }),
    expiryDate &&
      t('chart.materials.expires', {
        date: formatIsoDate(expiryDate, 'withYear'),
      }),
  );
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{material.product}</Text>
        {batch !== '' && (
          <Text variant="caption" color={colors.textSecondary}>
            {batch}
          </Text>
        )}
        {expiryDate !== null && expiryDate < usedOn && (
          <Badge tone="error" label={t('chart.materials.expired')} />
        )}
      </View>
      <Text variant="bodyStrong" style={styles.quantity}>
        {`${material.quantity} ${material.unit}`.trim()}
      </Text>
    </View>
  );
}

interface ProcedureCardProps {
  customer: Customer;
  record: ProcedureRecord;
  onEdit(record: ProcedureRecord): void;
}

export const ProcedureCard = memo(
  ({ customer, record, onEdit }: ProcedureCardProps) => {
    const { t } = useTranslation();
    const { isCompact } = useLayout();
    const isOffline = useIsOffline();
    const canWrite = usePermission('write_clinical_records');
    const time = useFormatInstant()(record.performed_at);
    const date = toClinicDate(record.performed_at, useClinicTimezone());
    const visit =
      record.visit_date &&
      t('chart.procedures.visitOn', {
        date: formatIsoDate(record.visit_date, 'short'),
      });
    return (
      <Card role="article" style={styles.card}>
        <View style={styles.row}>
          <IconCircle icon="needle" size={40} />
          <View style={styles.texts}>
            <Text variant="cardTitle">{record.name}</Text>
            <Text variant="caption" color={colors.textSecondary}>
              {joinFacts(time, record.performer_name, !isCompact && visit)}
            </Text>
            {isCompact && visit !== null && (
              <Text variant="caption" color={colors.textSecondary}>
                {visit}
              </Text>
            )}
          </View>
          {canWrite && (
            <Button
              variant="text"
              icon="pencil-outline"
              iconOnly={isCompact}
              label={t('common.edit')}
              accessibilityLabel={t('chart.procedures.editNamed', {
                name: record.name,
                time,
              })}
              disabled={isOffline}
              onPress={() => onEdit(record)}
              style={styles.edit}
            />
          )}
        </View>
        {record.detail !== '' && <Text selectable>{record.detail}</Text>}
        {record.materials.length > 0 && (
          <View style={styles.materials}>
            {record.materials.map((material, index) => (
              <MaterialLine key={index} material={material} usedOn={date} />
            ))}
          </View>
        )}
        <ProcedureAttachments
          customer={customer}
          procedureRecordId={record.id}
        />
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start' },
  quantity: { maxWidth: '40%' },
  edit: { marginRight: -spacing.sm },
  materials: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
});
