import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEntryRow } from './AuditEntryRow';
import { type AuditFilter, AuditFilters } from './AuditFilters';
import { SECTION_ICONS } from './sections';
import { PagedListFooter } from '../../components/PagedListFooter';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { StateView } from '../../components/StateView';
import { api } from '../../services/api';
import { usePagedQuery } from '../../services/api/usePagedQuery';
import { useAppDispatch } from '../../store/hooks';

export function AuditLogSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = usePagedQuery(api.endpoints.listAuditEntries, {
    customerId: filter.customer?.id,
    staffId: filter.staffId,
    date: filter.date,
  });

  // New entries cause no stream event, so the cached pages expire whenever the log comes into view.
  useFocusEffect(
    useCallback(() => {
      dispatch(api.util.invalidateTags(['audit_entry']));
    }, [dispatch]),
  );

  return (
    <SettingsList
      query={query}
      items={query.items}
      renderItem={entry => <AuditEntryRow entry={entry} />}
      onEndReached={query.fetchNextPage}
      header={
        <>
          <SectionHeader
            title={t('admin.auditLog.title')}
            description={t('admin.auditLog.description')}
          />
          <AuditFilters filter={filter} onChange={setFilter} />
        </>
      }
      emptyState={
        <StateView
          icon={SECTION_ICONS.auditLog}
          title={t('admin.auditLog.emptyTitle')}
          message={t('admin.auditLog.emptyMessage')}
          action={{
            label: t('admin.auditLog.clearFilters'),
            onPress: () => setFilter({}),
          }}
        />
      }
      footer={<PagedListFooter query={query} />}
    />
  );
}
