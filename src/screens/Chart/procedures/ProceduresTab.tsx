import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProcedureCard } from './ProcedureCard';
import { ProcedureEditor } from './ProcedureEditor';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { StateView } from '../../../components/StateView';
import {
  api,
  type Customer,
  type ProcedureRecord,
} from '../../../services/api';
import { usePagedQuery } from '../../../services/api/usePagedQuery';
import { useIsOffline, usePermission } from '../../../store/hooks';
import { spacing } from '../../../styles';
import { ChartList } from '../ChartList';

export function ProceduresTab({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const canWrite = usePermission('write_clinical_records');
  const query = usePagedQuery(api.endpoints.listProcedureRecords, {
    id: customer.id,
  });
  const [isAdding, setIsAdding] = useState(false);
  const [editedRecord, setEditedRecord] = useState<ProcedureRecord>();
  const addAction = {
    label: t('chart.procedures.add'),
    icon: 'plus',
    disabled: isOffline,
    onPress: () => setIsAdding(true),
  } as const;

  const header = canWrite ? (
    <View style={styles.header}>
      <OfflineNotice />
      {query.items?.length !== 0 && (
        <Button {...addAction} variant="outlined" />
      )}
    </View>
  ) : (
    <Notice
      tone="neutral"
      icon="lock-outline"
      message={t('chart.procedures.readOnly')}
    />
  );

  return (
    <>
      <ChartList
        query={query}
        header={header}
        renderItem={record => (
          <ProcedureCard
            customer={customer}
            record={record}
            onEdit={setEditedRecord}
          />
        )}
        emptyState={
          <StateView
            icon="needle"
            title={t('chart.procedures.emptyTitle')}
            message={t('chart.procedures.emptyMessage')}
            action={canWrite ? addAction : undefined}
          />
        }
      />
      {isAdding && (
        <ProcedureEditor
          customer={customer}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedRecord && (
        <ProcedureEditor
          customer={customer}
          record={editedRecord}
          onClose={() => setEditedRecord(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
